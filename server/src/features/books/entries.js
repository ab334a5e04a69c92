import { getDirection } from '@takkyu/core/books/kinds.js';
import { assertNotStale, requireFound } from '@takkyu/core/common/errors.js';
import { getNextUpdatedAt } from '@takkyu/core/fees/expenses.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { createOnce } from '../../platform/createOnce.js';
import { runAsFeeHandler } from '../fees/access.js';
import { lockTeamAs, requireRole } from '../teams/access.js';
import * as queries from './entryQueries.js';

export const createEntry = async ({ db, clock, live }, userId, teamId, input) => {
  // A repeated id skips the callback below, and with it the role check.
  await requireRole(db, userId, teamId, handlesFees);
  const entryId = await createOnce(db, input.id, async (tx, id) => {
    await lockTeamAs(tx, userId, teamId, handlesFees);
    await queries.saveEntry(tx, teamId, { ...input, id, updatedAt: clock.now() });
  });
  live.notifyTeam(teamId, 'books', teamId);
  return requireFound(await queries.findEntry(db, teamId, entryId));
};

/** Like `createEntry`, with the direction in the sign of `amount`, in the result too. */
export const createSignedEntry = async (context, userId, teamId, { amount, ...input }) => {
  const kind = amount < 0 ? 'otherSpending' : 'otherIncome';
  const entry = await createEntry(context, userId, teamId, {
    ...input,
    kind,
    amount: Math.abs(amount),
  });
  return getDirection(entry.kind) === 'spending' ? { ...entry, amount: -entry.amount } : entry;
};

export const updateEntry = async ({ db, clock, live }, userId, { teamId, id }, input) => {
  const entry = await runAsFeeHandler(db, userId, teamId, async (tx) => {
    const stored = requireFound(await queries.findEntry(tx, teamId, id));
    assertNotStale(stored, input);
    const updated = { ...input, id, updatedAt: getNextUpdatedAt(stored, clock.now()) };
    await queries.saveEntry(tx, teamId, updated);
    return updated;
  });
  live.notifyTeam(teamId, 'books', teamId);
  return entry;
};

export const deleteEntry = async ({ db, live }, userId, { teamId, id }) => {
  await runAsFeeHandler(db, userId, teamId, (tx) => queries.deleteEntry(tx, teamId, id));
  live.notifyTeam(teamId, 'books', teamId);
};
