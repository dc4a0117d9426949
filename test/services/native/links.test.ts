import { Linking } from 'react-native';
import { links } from '@/services/native/links';

const { openUrl, getInitialUrl, subscribeToUrls } = links;

test('opening a URL that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(openUrl('tel:120')).rejects.toThrow('No activity found');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:120');
});

test('the initial URL is the one that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('app://emergency');

  expect(await getInitialUrl()).toBe('app://emergency');
});

test('a listener receives the URL of each link', () => {
  const listener = jest.fn();
  subscribeToUrls(listener);

  const [, emitEvent] = Linking.addEventListener.mock.lastCall;
  emitEvent({ url: 'app://action/action-1' });

  expect(listener.mock.calls).toEqual([['app://action/action-1']]);
});

test('unsubscribing removes the native subscription', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = subscribeToUrls(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
