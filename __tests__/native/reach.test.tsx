import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { ReachButtons } from '../../components/contacts/ReachButtons';
import { noticeStore } from '../../lib/notices';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const ana = { name: 'Ana', phone: '+33612345678', whatsapp: '+14155550132', email: 'ana@example.com' };

test.each([
  ['Call Ana', 'tel:+33612345678'],
  ['SMS Ana', 'sms:+33612345678'],
  ['WhatsApp Ana', 'https://wa.me/14155550132'],
  ['E-mail Ana', 'mailto:ana@example.com'],
])('%s opens %s', (name, url) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true);
  render(<ReachButtons {...ana} />);
  fireEvent.press(screen.getByRole('button', { name }));
  expect(openURL.mock.calls).toEqual([[url]]);
});

test('without a dialer the number can be copied', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));
  render(<ReachButtons {...ana} only={['call']} />);
  fireEvent.press(screen.getByRole('button'));
  const notice = () => noticeStore.getState().queue[0];
  await waitFor(() => expect(notice().text).toBe('No app opened +33 6 12 34 56 78'));
  await notice().action.run();
  expect(setStringAsync).toHaveBeenCalledWith('+33612345678');
});
