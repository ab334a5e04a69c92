import { AxiosError, CanceledError } from 'axios';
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

test('a request without a response in 15 seconds is aborted as a timeout', async () => {
  const adapter = ({ signal }) =>
    new Promise((_resolve, reject) => {
      signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  const response = createClient({ adapter }).get('/me');
  jest.advanceTimersByTime(15_000);
  await expect(response).rejects.toMatchObject({ code: 'timeout' });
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

describe('revalidation', () => {
  const ETAG = '"v1"';
  const TEAMS = { items: ['Urawa TTC'] };
  let statuses;

  const adapter = async ({ headers }) => {
    const status = headers.get('If-None-Match') === ETAG ? 304 : 200;
    statuses.push(status);
    return { status, headers: { etag: ETAG }, data: status === 200 ? TEAMS : '' };
  };

  beforeEach(() => {
    statuses = [];
  });

  test('a 304 resolves to the previous body', async () => {
    const client = createClient({ adapter });
    await client.get('/teams');
    expect(await client.get('/teams')).toEqual(TEAMS);
    expect(statuses).toEqual([200, 304]);
  });

  test('an ETag is not sent with other parameters', async () => {
    const client = createClient({ adapter });
    await client.get('/matches', { teamId: 'first' });
    await client.get('/matches', { teamId: 'second' });
    expect(statuses).toEqual([200, 200]);
  });

  test('an ETag is not sent in another session', async () => {
    let token = 'first';
    const client = createClient({ adapter, getToken: () => token });
    await client.get('/teams');
    token = 'second';
    await client.get('/teams');
    expect(statuses).toEqual([200, 200]);
  });

  test('the least recently used of 101 responses is dropped', async () => {
    const client = createClient({ adapter });
    for (let index = 0; index <= 100; index += 1) await client.get(`/events/${index}`);
    await client.get('/events/1');
    await client.get('/events/0');
    expect(statuses.slice(-2)).toEqual([304, 200]);
  });
});
