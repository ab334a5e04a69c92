import { addDays, getWeekday } from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { listRounds } from '@takkyu/core/leagues/orderOfPlay.js';
import { newLeaguesSchema } from '@takkyu/core/leagues/schemas.js';
import { createLeagueMatch, createLeagues } from '../../../server/src/features/leagues/service.js';
import { findAfternoonEvent, simulateGames } from './matches.js';
import { MAIN_TEAM } from './teams.js';

const LOGINS = ['organiser', 'treasurer', 'member', 'tanaka'];
const GUEST = { guestName: '藤田 修', playStyle: 'shakehand_attack' };

const planLeague = ({ context, timeline, userIds, teams }, { name, date, playedRoundCount }) =>
  timeline.addAction(date, '16:30', async () => {
    const userId = userIds.organiser;
    const teamId = teams[MAIN_TEAM.key].id;
    const event = await findAfternoonEvent(context, userId, { teamId, date });
    const players = [...LOGINS.map((login) => ({ userId: userIds[login] })), GUEST];
    const input = validateInput(newLeaguesSchema, {
      teamId,
      eventId: event?.id,
      name,
      date,
      bestOf: 5,
      tableCount: 2,
      groups: [players],
    });
    const [league] = (await createLeagues(context, userId, input)).items;
    const rounds = listRounds(players.length, league.tableCount).slice(0, playedRoundCount);
    for (const pairing of rounds.flat()) {
      const games = simulateGames(JSON.stringify([date, pairing]), 55);
      await createLeagueMatch(context, userId, league.id, { ...pairing, date, games });
    }
  });

export const planLeagues = (sample) => {
  const { today } = sample.timeline;
  const lastSaturday = addDays(today, -getWeekday(today) - 1);
  planLeague(sample, { name: '会長杯', date: addDays(lastSaturday, -7), playedRoundCount: 5 });
  planLeague(sample, { date: lastSaturday, playedRoundCount: 3 });
};
