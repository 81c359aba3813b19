import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { choosePhoto } from '../../lib/account/choosePhoto';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 9000 })) }));

function picked(mimeType) {
  const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/small' }));
  const context = {
    crop: jest.fn().mockReturnThis(),
    resize: jest.fn().mockReturnThis(),
    renderAsync: jest.fn(async () => ({ width: 3024, height: 4032, saveAsync })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///photos/1', mimeType, width: 4032, height: 3024 }],
  });
  return { ...context, saveAsync };
}

test.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])('%s is cut to its middle square, shrunk and sent as %s', async (mimeType, format) => {
  const { crop, resize, saveAsync } = picked(mimeType);
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  await choosePhoto();
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsEditing: true,
    aspect: [1, 1],
  });
  expect(ImageManipulator.manipulate).toHaveBeenLastCalledWith('file:///photos/1');
  expect(crop).toHaveBeenCalledWith({ originX: 0, originY: 504, width: 3024, height: 3024 });
  expect(resize).toHaveBeenCalledWith({ width: 320, height: 320 });
  expect(saveAsync).toHaveBeenCalledWith({ format, compress: 0.85 });
  expect(append).toHaveBeenLastCalledWith('file', {
    uri: 'file:///cache/small',
    name: `photo.${format}`,
    type: `image/${format}`,
  });
});

test('cancelling gives nothing, and an unreadable picture a reason', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await choosePhoto()).toBeNull();
  picked('image/jpeg').renderAsync.mockRejectedValue(new Error('Could not load the image'));
  await expect(choosePhoto()).rejects.toThrow('This picture could not be read');
});
