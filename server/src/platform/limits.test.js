import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startTestServer } from '../../../test/support/server.js';
import { PASSWORD } from '../../../test/support/users.js';

const startServer = async (t, settings) => {
  const server = await startTestServer({ settings });
  t.after(server.stop);
  return server;
};

const postForwardedSignUp = async ({ anonymous }, clientAddress) => {
  const body = { email: `${randomUUID()}@example.com`, password: PASSWORD };
  const headers = { 'x-forwarded-for': clientAddress };
  return (await anonymous.http.post('/auth/sign-up', body, { headers })).status;
};

test('REQUESTS_PER_MINUTE applies to each user separately', async (t) => {
  const server = await startServer(t, { REQUESTS_PER_MINUTE: 2 });
  // signUp makes one authenticated request.
  const [first, second] = await Promise.all([server.signUp(), server.signUp()]);
  await first.get('/me');
  await assert.rejects(first.get('/me'), {
    status: 429,
    code: 'tooManyRequests',
    details: { max: 2 },
  });
  assert.equal((await second.get('/me')).id, second.id);
});

test('SIGN_UPS_PER_HOUR is shared between instances', async (t) => {
  const server = await startServer(t, { SIGN_UPS_PER_HOUR: 1 });
  const otherInstance = await server.addInstance();
  await server.signUp();
  await assert.rejects(otherInstance.signUp(), {
    status: 429,
    code: 'tooManySignUps',
    details: { max: 1 },
  });
});

test('X-Forwarded-For is ignored without TRUST_PROXY', async (t) => {
  const server = await startServer(t, { SIGN_UPS_PER_HOUR: 1 });
  assert.equal(await postForwardedSignUp(server, '192.0.2.1'), 201);
  assert.equal(await postForwardedSignUp(server, '192.0.2.2'), 429);
});

test('clients behind TRUST_PROXY are counted separately', async (t) => {
  const server = await startServer(t, { SIGN_UPS_PER_HOUR: 1, TRUST_PROXY: '127.0.0.1' });
  assert.equal(await postForwardedSignUp(server, '192.0.2.1'), 201);
  assert.equal(await postForwardedSignUp(server, '192.0.2.2'), 201);
  assert.equal(await postForwardedSignUp(server, '192.0.2.1'), 429);
});
