import { isAdmin } from '../teams/roles.js';
import { assertCanAnswer } from './attendance.js';
import { MAX_VISITORS, scheduleErrors } from './errors.js';

/** Whoever may change their own answer may add a visitor. */
export const assertCanAddVisitor = (event, actor) => {
  assertCanAnswer(event, actor.userId, actor);
  if (event.visitorCount >= MAX_VISITORS) throw scheduleErrors.tooManyVisitors();
};

export const canRemoveVisitor = (event, visitor, userId) =>
  isAdmin(event.role) || visitor.addedBy === userId;
