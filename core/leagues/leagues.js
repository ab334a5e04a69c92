import { assertNoFieldErrors, commonErrors } from '../common/errors.js';
import { getPlayerKey, isGuest } from '../matches/players.js';
import { isAdmin } from '../teams/roles.js';
import { GROUP_LABELS } from './groups.js';
import { countPairings } from './orderOfPlay.js';

export const isLeagueFinished = ({ players, results }) =>
  results.length === countPairings(players.length);

/** `role` is the caller's role in the league's team. */
export const canDeleteLeague = ({ createdBy, role }, userId) =>
  createdBy === userId || isAdmin(role);

export const canDeleteForfeit = (league, { recordedBy }, userId) =>
  recordedBy === userId || canDeleteLeague(league, userId);

/** Throws unless the members and the event of `input`, from `newLeaguesSchema`, belong to its team. */
export const assertLeagueReferences = (
  { groups, players, eventId },
  { memberIds, isEventInCalendar },
) => {
  const fields = {};
  if (!groups.flat().every((player) => isGuest(player) || memberIds.includes(player.userId))) {
    fields[players ? 'players' : 'groups'] = { code: 'playerNotMember' };
  }
  if (eventId && !isEventInCalendar) fields.eventId = { code: 'eventUnavailable' };
  assertNoFieldErrors(fields);
};

/** Builds one league per group. */
export const buildLeagues = ({ groups, ...settings }, { batchId, userId, createId }) =>
  groups.map((players, index) => ({
    ...settings,
    id: createId(),
    batchId,
    label: groups.length > 1 ? GROUP_LABELS[index] : null,
    players,
    createdBy: userId,
  }));

/** Returns the fields that a match of `pairing` takes from its league. */
export const getPairingMatch = ({ teamId, eventId, players }, { indexA, indexB }) => ({
  teamId,
  eventId,
  format: 'singles',
  sideA: [players[indexA]],
  sideB: [players[indexB]],
});

/** Returns the pairing of `match`, which must be singles between two players of `league`. */
export const getMatchPairing = (league, { teamId, format, sideA, sideB }) => {
  const playerKeys = league.players.map(getPlayerKey);
  const indexA = playerKeys.indexOf(getPlayerKey(sideA[0]));
  const indexB = playerKeys.indexOf(getPlayerKey(sideB[0]));
  const isOtherTeam = teamId !== null && teamId !== league.teamId;
  if (isOtherTeam || format !== 'singles' || indexA === -1 || indexB === -1) {
    throw commonErrors.invalidInput({ fields: { leagueId: { code: 'invalid' } } });
  }
  return { indexA, indexB };
};
