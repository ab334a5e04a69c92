import { AxiosError } from 'axios';
import { createApiClient } from './client';

const createClient = ({ adapter, getToken = () => 'token', isOnline = true }) =>
  createApiClient({
    serverUrl: '',
    adapter,
    tokenStore: { getToken },
    network: { isOnline: () => isOnline, checkReachability: () => {} },
  });

test('a write made offline is rejected without being sent', async () => {
  const adapter = jest.fn();
  await expect(createClient({ adapter, isOnline: false }).post('/teams')).rejects.toMatchObject({
    code: 'offline',
  });
  expect(adapter).not.toHaveBeenCalled();
});

test('a proxy’s error page is reported as "unavailable"', async () => {
  const response = { status: 502, data: '<html>Bad Gateway</html>' };
  const adapter = (config) =>
    Promise.reject(new AxiosError('', 'ERR_BAD_RESPONSE', config, {}, response));
  await expect(createClient({ adapter }).get('/me')).rejects.toMatchObject({ code: 'unavailable' });
});

test('a response that arrives after the account changed is discarded', async () => {
  let token = 'first';
  const adapter = async () => {
    token = 'second';
    return { status: 200, data: { id: 'first user' } };
  };
  await expect(createClient({ adapter, getToken: () => token }).get('/me')).rejects.toMatchObject({
    code: 'signedOut',
  });
});
