import assert from 'node:assert/strict';
import { test } from 'node:test';
import axios from 'axios';
import { createFakeApi } from '../fakes/api/index.js';
import { createUserFactory } from '../support/users.js';

const createSignedInClient = async () => {
  const api = createFakeApi();
  const { token } = await createUserFactory({ adapter: api.adapter }).signUp();
  const headers = { Authorization: `Bearer ${token}` };
  const http = axios.create({ adapter: api.adapter, baseURL: 'https://api.example.com', headers });
  return { api, http };
};

for (const [mode, code] of [
  ['offline', 'ERR_NETWORK'],
  ['timeout', 'ECONNABORTED'],
]) {
  test(`mode "${mode}" rejects with ${code} and no response`, async () => {
    const { api, http } = await createSignedInClient();
    api.setMode(mode);
    await assert.rejects(http.get('/me'), (error) => error.code === code && !error.response);
  });
}

test('mode "unauthorized" responds with 401', async () => {
  const { api, http } = await createSignedInClient();
  api.setMode('unauthorized');
  const { response } = await http.get('/me').catch((error) => error);
  assert.deepEqual([response.status, response.data.error.code], [401, 'signedOut']);
});

test('mode "forbidden" rejects writes only', async () => {
  const { api, http } = await createSignedInClient();
  api.setMode('forbidden');
  await assert.rejects(http.patch('/me', { racket: 'Viscaria' }), { status: 403 });
  assert.equal((await http.get('/me')).data.racket, '');
});

test('requests records the method, path, query and body', async () => {
  const { api, http } = await createSignedInClient();
  const body = { racket: 'Viscaria' };
  await http.patch('/me', body, { params: { confirm: true, cursor: undefined } });
  const expected = { method: 'PATCH', url: '/me', query: { confirm: 'true' }, body };
  assert.deepEqual(api.requests.at(-1), expected);
});
