import { getDirection } from '@takkyu/core/books/kinds.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { assertNotStale, getNextUpdatedAt } from '@takkyu/core/common/versions.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { createInTeam, runTeamWrite } from '../teams/access.js';
import * as queries from './entryQueries.js';

export const createEntry = async ({ db, clock, live }, userId, teamId, input) => {
  const entryId = await createInTeam(db, userId, teamId, handlesFees, input.id, (tx, id) =>
    queries.saveEntry(tx, teamId, { ...input, id, updatedAt: clock.now() }),
  );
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

export const updateEntry = async ({ db, clock, live }, userId, teamId, entryId, input) => {
  const entry = await runTeamWrite(db, userId, teamId, handlesFees, async (tx) => {
    const stored = requireFound(await queries.findEntry(tx, teamId, entryId));
    assertNotStale(stored, input);
    const updated = { ...input, id: entryId, updatedAt: getNextUpdatedAt(stored, clock.now()) };
    await queries.saveEntry(tx, teamId, updated);
    return updated;
  });
  live.notifyTeam(teamId, 'books', teamId);
  return entry;
};

export const deleteEntry = async ({ db, live }, userId, teamId, entryId) => {
  await runTeamWrite(db, userId, teamId, handlesFees, (tx) =>
    queries.deleteEntry(tx, teamId, entryId),
  );
  live.notifyTeam(teamId, 'books', teamId);
};
