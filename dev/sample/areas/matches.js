import { addDays, getWeekday, listDays } from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { countGamesWon, getWinnerPoints } from '@takkyu/core/matches/games.js';
import { newMatchSchema } from '@takkyu/core/matches/schemas.js';
import { createMatch } from '../../../server/src/features/matches/service.js';
import { listEventsAsJson } from '../../../server/src/features/schedule/service.js';
import { pickOption } from '../pickOption.js';
import { toJapanInstant } from '../timeline.js';
import { listMembersBefore, MAIN_TEAM } from './teams.js';

const HISTORY_DAY_COUNT = 154;
const SATURDAY = 6;
const GAMES_TO_WIN = 3;
const LOSER_POINTS = [3, 5, 6, 7, 7, 8, 8, 9, 9, 10, 11];
const PERCENTILES = Array.from({ length: 100 }, (_, index) => index);

// gameWinPercent is how often a sample player takes a game from that guest.
const GUESTS = [
  { guestName: '大宮クラブ 石川', playStyle: 'shakehand_cut', gameWinPercent: 32 },
  { guestName: '川口卓友会 前田', playStyle: 'penhold_attack', gameWinPercent: 70 },
  { guestName: '藤田 修', playStyle: 'shakehand_attack', gameWinPercent: 55 },
];

export const simulateGames = (seed, gameWinPercent) => {
  const games = [];
  while (!Object.values(countGamesWon(games)).includes(GAMES_TO_WIN)) {
    const loser = pickOption(LOSER_POINTS, `points ${seed} ${games.length}`);
    const winner = getWinnerPoints(loser);
    const isWonByA = pickOption(PERCENTILES, `winner ${seed} ${games.length}`) < gameWinPercent;
    games.push(isWonByA ? { a: winner, b: loser } : { a: loser, b: winner });
  }
  return games;
};

const pickDistinctOptions = (options, count, seed) => {
  const picked = [];
  while (picked.length < count) {
    picked.push(
      pickOption(
        options.filter((option) => !picked.includes(option)),
        `${seed} ${picked.length}`,
      ),
    );
  }
  return picked;
};

export const findAfternoonEvent = async (context, userId, { teamId, date }) => {
  const range = { from: toJapanInstant(date, '15:00'), to: toJapanInstant(date, '16:00') };
  const { items: events } = JSON.parse(await listEventsAsJson(context, userId, range));
  return events.find((event) => event.teamId === teamId);
};

/** A player is a login or a guest. The first player of `sideA` records the match. */
const planMatch = (sample, { team, date, sideA, sideB, gameWinPercent = 50 }) => {
  const { context, timeline, userIds, teams } = sample;
  const toPlayer = (player) => (player.guestName ? player : { userId: userIds[player] });
  timeline.addAction(date, '16:00', async () => {
    const recorderId = userIds[sideA[0]];
    const teamId = team ? teams[team.key].id : null;
    const event = await findAfternoonEvent(context, recorderId, { teamId, date });
    const input = validateInput(newMatchSchema, {
      teamId,
      eventId: event?.id,
      date,
      format: sideA.length === 1 ? 'singles' : 'doubles',
      sideA: sideA.map(toPlayer),
      sideB: sideB.map(toPlayer),
      games: simulateGames(JSON.stringify([date, sideA, sideB]), gameWinPercent),
    });
    await createMatch(context, recorderId, input);
  });
};

const planGuestMatch = (sample, { login, ...match }) => {
  const { gameWinPercent, ...guest } = pickOption(GUESTS, `guest ${login} ${match.date}`);
  planMatch(sample, { ...match, sideA: [login], sideB: [guest], gameWinPercent });
};

const planClubDay = (sample, date) => {
  const day = { team: MAIN_TEAM, date };
  const logins = pickDistinctOptions(listMembersBefore(sample.timeline, MAIN_TEAM, date), 6, date);
  planMatch(sample, { ...day, sideA: [logins[0]], sideB: [logins[1]] });
  planMatch(sample, { ...day, sideA: [logins[2]], sideB: [logins[3]] });
  planGuestMatch(sample, { ...day, login: logins[4] });
  planGuestMatch(sample, { ...day, login: logins[5] });

  const regularPair = pickOption(
    [
      ['organiser', 'member'],
      ['treasurer', 'tanaka'],
    ],
    `pair ${date}`,
  );
  const opponents = logins.filter((login) => !regularPair.includes(login)).slice(0, 2);
  planMatch(sample, { ...day, sideA: regularPair, sideB: opponents, gameWinPercent: 62 });
};

export const planMatches = (sample) => {
  const days = listDays(addDays(sample.timeline.today, -HISTORY_DAY_COUNT), HISTORY_DAY_COUNT);
  for (const date of days.filter((day) => getWeekday(day) === SATURDAY)) {
    planClubDay(sample, date);
    planGuestMatch(sample, { date, login: 'solo' });
  }
};
