import Share from 'react-native-share';
import { sharing } from '@/services/native/sharing';

jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));

const { shareFiles } = sharing;

test('one file is shared as a single attachment', async () => {
  expect(await shareFiles(['file:///backup.json'], 'application/json')).toBe('shared');
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///backup.json',
    type: 'application/json',
    failOnCancel: false,
  });
});

test('several files are shared together and in order', async () => {
  await shareFiles(['file:///1.png', 'file:///2.png'], 'image/png');

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: ['file:///1.png', 'file:///2.png'],
    type: 'image/png',
    failOnCancel: false,
  });
});

test('a dismissed share sheet is reported as cancelled', async () => {
  Share.open.mockResolvedValueOnce({ success: false, dismissedAction: true });

  expect(await shareFiles(['file:///1.png'], 'image/png')).toBe('cancelled');
});
