import { isDayInRange } from '@takkyu/core/common/periods.js';
import { listGroupCounts, splitPlayers } from '@takkyu/core/leagues/groups.js';
import { getMaxTableCount } from '@takkyu/core/leagues/orderOfPlay.js';
import { INITIAL_RATING } from '@takkyu/core/matches/ratings.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { DEFAULT_BEST_OF } from '@takkyu/core/scoreboard/score.js';
import { listAttendees } from '../../matches/editor/attendees';

const DEFAULT_TABLE_COUNT = 2;

const getLeagueDate = (event, today) => {
  const { firstDay, lastDay } = getEventDays(event);
  return isDayInRange(today, { from: firstDay, to: lastDay }) ? today : firstDay;
};

/** `event` is optional. */
export const getSetupValues = ({ id, teamId, today, event }) => ({
  id,
  teamId,
  eventId: event?.id ?? null,
  name: '',
  date: event ? getLeagueDate(event, today) : today,
  players: listAttendees(event),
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
