import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@takkyu/core/common/dates.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { deleteFeed } from '../auth/queries.js';
import * as queries from './queries.js';
import { serializeFeed } from './serializeFeed.js';

const PAST_RANGE_MS = 90 * DAY_MS;
const FUTURE_RANGE_MS = 400 * DAY_MS;

const toFeedResponse = (feed, { PUBLIC_URL }) => ({
  url: feed ? `${PUBLIC_URL}/feeds/${feed.secret}/calendar.ics` : null,
});

export const getFeed = async ({ db, settings }, userId) =>
  toFeedResponse(await queries.findFeed(db, userId), settings);

export const createFeed = async ({ db, live, settings }, userId) => {
  const feed = requireFound(
    await queries.saveFeed(db, userId, randomBytes(24).toString('base64url')),
  );
  live.notifyUser(userId, 'feed', userId);
  return toFeedResponse(feed, settings);
};

export const revokeFeed = async ({ db, live }, userId) => {
  await deleteFeed(db, userId);
  live.notifyUser(userId, 'feed', userId);
};

export const renderFeed = async ({ db, clock, limits }, secret) => {
  const owner = requireFound(await queries.findFeedOwner(db, secret));
  // A separate counter, so that a calendar client cannot use up the app's request limit.
  await limits.countRequest(`feed:${owner.id}`);
  const now = clock.now().getTime();
  const range = { from: new Date(now - PAST_RANGE_MS), to: new Date(now + FUTURE_RANGE_MS) };
  return serializeFeed(await queries.listEvents(db, owner.id, range), owner.language);
};
