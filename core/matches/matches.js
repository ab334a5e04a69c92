import { assertNoFieldErrors, commonErrors } from '../common/errors.js';
import { validateInput } from '../common/validation.js';
import { assertNotStale, getNextUpdatedAt } from '../common/versions.js';
import { isAdmin } from '../teams/roles.js';
import { getPlayerKey, isGuest, listPlayers, SIDE_FIELDS } from './players.js';
import { matchValuesSchema } from './schemas.js';

/** Takes a match that the caller can see. `role` is the caller's role in its team. */
export const canEditMatch = ({ recordedBy, role }, userId) =>
  recordedBy === userId || isAdmin(role);

/** Builds a match from input that passed `newMatchSchema`. */
export const buildMatch = (input, { userId, now }) => ({
  ...input,
  recordedBy: userId,
  createdAt: now.toISOString(),
  updatedAt: now.toISOString(),
});

const getLineUpKey = (match) => JSON.stringify(listPlayers(match).map(getPlayerKey));

/** Returns `match` after a PATCH, validated as a whole. */
export const applyMatchChanges = (match, changes, now) => {
  assertNotStale(match, changes);
  if (changes.teamId !== undefined && changes.teamId !== match.teamId) {
    throw commonErrors.invalidInput({ fields: { teamId: { code: 'teamImmutable' } } });
  }
  const values = validateInput(matchValuesSchema, { ...match, ...changes });
  if (match.leagueId && getLineUpKey(values) !== getLineUpKey(match)) {
    throw commonErrors.invalidInput({ fields: { sideA: { code: 'lineUpImmutable' } } });
  }
  return { ...match, ...values, updatedAt: getNextUpdatedAt(match, now) };
};

/**
 * Throws unless the members and the event of `match` belong to its team. A personal match's
 * `memberIds` hold only its owner. Players of `stored`, the match before an edit, stay valid after
 * leaving the team.
 */
export const assertMatchReferences = (match, { memberIds, isEventInCalendar, stored }) => {
  const storedIds = stored ? listPlayers(stored).map(({ userId }) => userId) : [];
  const allowedIds = new Set([...memberIds, ...storedIds]);
  const isAllowed = (player) => isGuest(player) || allowedIds.has(player.userId);
  const fields = {};
  for (const field of Object.values(SIDE_FIELDS)) {
    if (!match[field].every(isAllowed)) fields[field] = { code: 'playerNotMember' };
  }
  if (match.eventId && !isEventInCalendar) fields.eventId = { code: 'eventUnavailable' };
  assertNoFieldErrors(fields);
};
