import { Linking } from 'react-native';
import { links } from './links';

const INVITE_URL = 'takkyubiyori://join/ABCD1234';

test('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(INVITE_URL);

  expect(await links.getInitialUrl()).toBe(INVITE_URL);
});

test('returns null when no URL launched the app', async () => {
  Linking.getInitialURL.mockResolvedValue(undefined);

  expect(await links.getInitialUrl()).toBeNull();
});

test('passes the URL of each event to the listener', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  const [eventName, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url: INVITE_URL });

  expect(eventName).toBe('url');
  expect(listener).toHaveBeenCalledWith(INVITE_URL);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValue({ remove });

  const unsubscribe = links.subscribe(jest.fn());
  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
