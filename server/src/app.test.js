import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../test/support/server.js';

const server = await startTestServer();
const { team, admin } = await server.createClub();
after(server.stop);

const sendRawBody = async (method, path, body, contentType = 'application/json') => {
  const headers = { authorization: `Bearer ${admin.token}`, 'content-type': contentType };
  const response = await fetch(server.url + path, { method, headers, body });
  return { status: response.status, code: (await response.json()).error?.code };
};

test('GET and HEAD /health respond 204 without a session', async () => {
  assert.equal((await server.anonymous.http.get('/health')).status, 204);
  assert.equal((await server.anonymous.http.head('/health')).status, 204);
});

test('a response may not be stored by an HTTP cache', async () => {
  const { headers } = await admin.http.get('/me');
  assert.equal(headers['cache-control'], 'no-store');
});

test('an unknown route responds 404', async () => {
  await assert.rejects(admin.get('/unknown'), { status: 404, code: 'notFound' });
});

test('a malformed URL responds 400', async () => {
  await assert.rejects(admin.get('/teams/%E0%A4%A'), { status: 400, code: 'invalidInput' });
});

for (const [description, body, contentType] of [
  ['malformed JSON', '{"racket":'],
  ['a JSON array', '[]'],
  ['a JSON string', '"{}"'],
  ['a __proto__ key', '{"__proto__":{"racket":"x"}}'],
  ['a NUL character', '{"racket":"\\u0000"}'],
  ['a lone surrogate', '{"racket":"\\ud83c"}'],
  ['an object in a text field', '{"racket":{"length":1e10},"rubber":"x"}'],
  ['an object with a toString key in an enum field', '{"region":{"toString":1}}'],
  ['deep nesting', `{"racket":${'['.repeat(50_000)}${']'.repeat(50_000)}}`],
  ['form encoding', 'racket=x', 'application/x-www-form-urlencoded'],
]) {
  test(`a body with ${description} responds 400`, async () => {
    const response = await sendRawBody('PATCH', '/me', body, contentType);
    assert.deepEqual(response, { status: 400, code: 'invalidInput' });
  });
}

test('a JSON body over 256 KB responds 413', async () => {
  const body = JSON.stringify({ racket: 'x'.repeat(256 * 1024) });
  assert.deepEqual(await sendRawBody('PATCH', '/me', body), { status: 413, code: 'tooLarge' });
});

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`an empty body sent as ${contentType} counts as no body`, async () => {
    const { status } = await sendRawBody('POST', `/teams/${team.id}/invite`, '', contentType);
    assert.equal(status, 201);
  });
}
