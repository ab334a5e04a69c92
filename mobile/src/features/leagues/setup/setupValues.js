import { isDayInRange } from '@takkyu/core/common/periods.js';
import { listGroupCounts, splitPlayers } from '@takkyu/core/leagues/groups.js';
import { getMaxTableCount } from '@takkyu/core/leagues/orderOfPlay.js';
import { removeDuplicatePlayers } from '@takkyu/core/matches/players.js';
import { INITIAL_RATING } from '@takkyu/core/matches/ratings.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { DEFAULT_BEST_OF } from '@takkyu/core/scoreboard/score.js';

const DEFAULT_TABLE_COUNT = 2;

/** A visitor is not a member, so plays as a guest. */
const listAttendees = ({ roster, visitors }) =>
  removeDuplicatePlayers([
    ...roster
      .filter(({ answer }) => answer === 'yes')
      .map(({ userId, displayName, photoUrl }) => ({ userId, displayName, photoUrl })),
    ...visitors.map(({ displayName }) => ({ guestName: displayName, displayName })),
  ]);

const getLeagueDate = (event, today) => {
  const { firstDay, lastDay } = getEventDays(event);
  return isDayInRange(today, { from: firstDay, to: lastDay }) ? today : firstDay;
};

/** `event` is optional. */
export const getSetupValues = ({ id, teamId, today, event }) => ({
  id,
  teamId,
  eventId: event?.id ?? null,
  date: event ? getLeagueDate(event, today) : today,
  players: event ? listAttendees(event) : [],
  groupCount: 1,
  splitMethod: 'level',
  tableCount: DEFAULT_TABLE_COUNT,
  bestOf: DEFAULT_BEST_OF,
});

export const countUsableTables = (groups) =>
  getMaxTableCount(Math.max(...groups.map(({ length }) => length)));

/**
 * Returns the input of `newLeaguesSchema`, with counts that fit the selected players.
 * `ratedPlayers` are the rows of the rankings by rating.
 */
export const toLeaguesInput = ({ players, groupCount, splitMethod, ...values }, ratedPlayers) => {
  const ratingsById = new Map(ratedPlayers.map(({ userId, rating }) => [userId, rating]));
  const groupCounts = listGroupCounts(players.length);
  const groups = splitPlayers(
    players.map((player) => ({
      ...player,
      rating: ratingsById.get(player.userId) ?? INITIAL_RATING,
    })),
    groupCounts.includes(groupCount) ? groupCount : groupCounts[0],
    splitMethod,
  );
  return { ...values, groups, tableCount: Math.min(values.tableCount, countUsableTables(groups)) };
};
