import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import { assertCanAddVisitor, canRemoveVisitor } from '@takkyu/core/schedule/visitors.js';
import { createOnce } from '../../platform/createOnce.js';
import { waiveLine } from '../fees/waivers.js';
import { lockTeam } from '../teams/queries.js';
import { findEvent } from './queries.js';
import { getEvent } from './service.js';
import { deleteVisitor, insertVisitor, listVisitors } from './visitorQueries.js';

/** Reads the event under its team's lock, for a member of any role. */
const lockEvent = async (tx, userId, eventId) => {
  const { teamId } = requireFound(await findEvent(tx, userId, eventId));
  if (teamId) await lockTeam(tx, teamId);
  return requireFound(await findEvent(tx, userId, eventId));
};

const publishEvent = async (context, userId, eventId) => {
  const detail = await getEvent(context, userId, eventId);
  context.live.notifyTeam(detail.teamId, 'attendance', eventId);
  return detail;
};

export const addVisitor = async (context, userId, eventId, { id, displayName }) => {
  await createOnce(context.db, id, async (tx) => {
    const actor = { userId, now: context.clock.now() };
    assertCanAddVisitor(await lockEvent(tx, userId, eventId), actor);
    await insertVisitor(tx, eventId, displayName, actor);
  });
  return publishEvent(context, userId, eventId);
};

export const removeVisitor = async (context, userId, eventId, visitorId) => {
  await context.db.runTransaction(async (tx) => {
    const event = await lockEvent(tx, userId, eventId);
    const visitors = await listVisitors(tx, eventId);
    const visitor = requireFound(visitors.find((candidate) => candidate.userId === visitorId));
    if (!canRemoveVisitor(event, visitor, userId)) throw commonErrors.forbidden();
    await deleteVisitor(tx, eventId, visitorId);
    if (!event.expenseId) return;
    // A plain member may remove a visitor, so the line stays where a treasurer can restore it.
    const expense = { id: event.expenseId, teamId: event.teamId };
    await waiveLine(tx, expense, visitorId, { userId, now: context.clock.now() });
  });
  const detail = await publishEvent(context, userId, eventId);
  if (detail.expenseId) context.live.notifyTeam(detail.teamId, 'fees', detail.expenseId);
  return detail;
};
