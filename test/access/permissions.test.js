import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { after, before, describe, test } from 'node:test';
import { features } from '../../server/src/features/index.js';
import { TREASURER_LINE } from './support/club.js';
import { startAccessFixture } from './support/fixture.js';
import { OK } from './support/routeTable.js';

const servedRoutes = features
  .flatMap(({ socketHandlers = {} }) => Object.keys(socketHandlers))
  .map((path) => ({ method: 'EMIT', path }));

subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => {
    // Fastify derives a HEAD route, with the same hooks and handler, from each GET route.
    if (method !== 'HEAD') servedRoutes.push({ method, path: url });
  });
});

const { club, callers, routeTable, sendAndRestore, stop } = await startAccessFixture();
after(stop);

const listRouteKeys = (routes) =>
  [
    ...new Set(routes.map(({ method, path }) => `${method} ${path.replace(/\/:\w+/g, '/:')}`)),
  ].sort();

test('the table has every route and socket event', () => {
  assert.deepEqual(
    listRouteKeys(routeTable.map(({ request }) => request)),
    listRouteKeys(servedRoutes),
  );
});

describe('each row, sent by each kind of caller', () => {
  const responses = [];

  before(async () => {
    for (const { name, request } of routeTable) {
      for (const [caller, user] of Object.entries(callers)) {
        responses.push({ name, caller, ...(await sendAndRestore(user, request)) });
      }
    }
  });

  const listRoutesMatching = (caller, pattern) =>
    responses
      .filter((response) => response.caller === caller && pattern.test(response.text))
      .map(({ name }) => name);

  for (const { name, expected } of routeTable) {
    test(name, () => {
      const outcomes = responses
        .filter((response) => response.name === name)
        .map(({ caller, status }) => [caller, status < 300 ? OK : status]);
      assert.deepEqual(Object.fromEntries(outcomes), expected);
    });
  }

  test("no response has another person's e-mail address", () => {
    const leaks = responses
      // These two return the account whose credentials the request has.
      .filter(({ name }) => !['POST /auth/sign-up', 'POST /auth/sign-in'].includes(name))
      .filter(({ caller, text }) =>
        text.match(/[\w-]+@example\.com/g)?.some((email) => email !== callers[caller].email),
      );
    assert.deepEqual(leaks, []);
  });

  test("a plain member never receives another's payment line", () => {
    const linePattern = new RegExp(`\\b${TREASURER_LINE.amount}\\b|${TREASURER_LINE.note}`);
    assert.ok(listRoutesMatching('admin', linePattern).includes('GET /events/:event'));
    assert.deepEqual(listRoutesMatching('member', linePattern), []);
  });

  test('only an admin receives the invite code', () => {
    const recipients = responses
      .filter(({ text }) => text.includes(club.inviteCode))
      .map(({ caller }) => caller);
    assert.deepEqual(new Set(recipients), new Set(['admin']));
  });

  const teamPattern = new RegExp(club.team.name);
  const feedRoute = 'GET /feeds/:feedSecret/calendar.ics';

  test("an outsider receives the team's data only with a feed secret or an invite code", () => {
    assert.deepEqual(listRoutesMatching('outsider', teamPattern), [feedRoute, 'POST /teams/join']);
  });

  test("a removed member receives the team's data only in their export or with a feed secret", () => {
    assert.deepEqual(listRoutesMatching('removed', teamPattern), ['GET /me/export', feedRoute]);
  });
});
