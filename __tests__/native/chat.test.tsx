import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { DeviceEventEmitter } from 'react-native';
import { GrowingInput } from '../../components/chat/GrowingInput';
import { pickPhoto } from '../../lib/chat/pickPhoto';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    size = 1234;
  },
}));

test('Return sends on a hardware keyboard, and starts a new line on the one on the screen', () => {
  const onSend = jest.fn();
  render(<GrowingInput aria-label="Message" onSend={onSend} />);
  const keyboard = (name, height) => act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height } }));
  function pressReturn() {
    const input = screen.getByLabelText('Message');
    onSend.mockClear();
    fireEvent(input, 'submitEditing');
    return [input.props.submitBehavior, onSend.mock.calls.length];
  }

  expect(pressReturn()).toEqual(['submit', 1]);
  keyboard('keyboardDidShow', 336);
  expect(pressReturn()).toEqual(['newline', 0]);
  keyboard('keyboardDidHide', 0);
  expect(pressReturn()).toEqual(['submit', 1]);
  keyboard('keyboardDidShow', 55);
  expect(pressReturn()).toEqual(['submit', 1]);
});

test('a photo comes from the library in a format that browsers show, ready to upload', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri: 'file:///photo.jpg', fileName: null }] });
  const [photo] = await pickPhoto();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: 'images', preferredAssetRepresentationMode: 'compatible' }),
  );
  const form = { append: jest.fn() };
  photo.appendTo(form);
  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///photo.jpg',
    name: 'Photo.jpg',
    type: 'image/jpeg',
  });

  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickPhoto()).toEqual([]);
});
