import { randomUUID } from 'node:crypto';
import { commonErrors, requireFound } from '@takkyu/core/common/errors.js';
import { assertCanAddVisitor, canRemoveVisitor } from '@takkyu/core/schedule/visitors.js';
import { getEventDetail } from './eventRows.js';
import { listEventPayments, waiveUnpaidLines } from './expenseRows.js';
import { createOnce } from './store.js';

export const addVisitor = ({ store, clock, live }, { userId, params, body }) => {
  const event = getEventDetail(store, userId, params.id);
  createOnce(store, body.id, () => {
    assertCanAddVisitor(event, { userId, now: clock.now() });
    const id = randomUUID();
    store.users.set(id, { id, displayName: body.displayName, photoUrl: null });
    store.visitorsByUserId.set(id, { eventId: event.id, userId: id, addedBy: userId });
  });
  live.notifyTeam(event.teamId, 'attendance', event.id);
  return getEventDetail(store, userId, event.id);
};

export const removeVisitor = ({ store, live }, { userId, params }) => {
  const event = getEventDetail(store, userId, params.id);
  const visitor = requireFound(event.visitors.find((other) => other.userId === params.userId));
  if (!canRemoveVisitor(event, visitor, userId)) throw commonErrors.forbidden();
  store.visitorsByUserId.delete(visitor.userId);
  const visitorPayments = listEventPayments(store, event.id).filter(
    (payment) => payment.userId === visitor.userId,
  );
  waiveUnpaidLines(store, visitorPayments);
  if (event.expenseId) live.notifyTeam(event.teamId, 'fees', event.expenseId);
  live.notifyTeam(event.teamId, 'attendance', event.id);
  return getEventDetail(store, userId, event.id);
};
