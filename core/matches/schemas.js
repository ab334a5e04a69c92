import {
  arrayOf,
  day,
  defineRule,
  id,
  instant,
  integer,
  oneOf,
  pageFields,
  periodFields,
  queryInteger,
  record,
  required,
} from '../common/fields.js';
import { displayName, PLAY_STYLES } from '../profile/schemas.js';
import { getGameError, getMatchWinner, MAX_GAME_COUNT, MAX_POINTS } from './games.js';
import { MATCH_FORMATS, removeDuplicatePlayers, SIDE_SIZES } from './players.js';
import { RANKING_ORDERS } from './rankings.js';

const MAX_MIN_MATCHES = 10_000;

const points = () => required(integer(0, MAX_POINTS));
const playStyle = () => oneOf(PLAY_STYLES).nullable().default(null);

const gameSchema = record({ a: points(), b: points() }).test({
  name: 'gameScore',
  skipAbsent: true,
  test: (game, { createError }) => {
    const error = getGameError(game);
    return error ? createError({ message: error }) : true;
  },
});

export const playerSchema = record({
  userId: id().nullable().default(null),
  guestName: displayName().nullable().default(null),
  playStyle: playStyle(),
}).test(
  defineRule('invalid', ({ userId, guestName }) => (userId === null) !== (guestName === null)),
);

const gameListSchema = arrayOf(gameSchema, 1, MAX_GAME_COUNT);
const playerListSchema = arrayOf(playerSchema, 0, SIDE_SIZES.doubles);
const requiredPlayerListSchema = required(playerListSchema);

// A rule across items passes while any item is invalid, which that item's own rules report.
const noTieRule = defineRule(
  'matchTied',
  (games) => !gameListSchema.isValidSync(games) || getMatchWinner(games) !== null,
);

const distinctPlayersRule = defineRule('playerRepeated', (sideB, { sideA }) => {
  if (![sideA, sideB].every((side) => requiredPlayerListSchema.isValidSync(side))) return true;
  return removeDuplicatePlayers([...sideA, ...sideB]).length === sideA.length + sideB.length;
});

const sideSchema = requiredPlayerListSchema.test(
  defineRule('wrongSideSize', (players, { format }) => players.length === SIDE_SIZES[format]),
);

export const guestSchema = record({ guestName: required(displayName()), playStyle: playStyle() });

export const matchValuesSchema = record({
  eventId: id().nullable().default(null),
  date: required(day()),
  format: required(oneOf(MATCH_FORMATS)),
  sideA: sideSchema,
  sideB: sideSchema.test(distinctPlayersRule),
  games: required(gameListSchema).test(noTieRule),
});

export const newMatchSchema = matchValuesSchema.shape({
  id: id(),
  teamId: id().nullable().default(null),
});

/** The rules across fields depend on the stored match, so `applyMatchChanges` checks them. */
export const matchChangesSchema = record({
  teamId: id().nullable(),
  eventId: id().nullable(),
  date: day(),
  format: oneOf(MATCH_FORMATS),
  sideA: playerListSchema,
  sideB: playerListSchema,
  games: gameListSchema,
  updatedAt: instant(),
});

export const teamQuerySchema = record({ teamId: id() });

export const matchQuerySchema = teamQuerySchema.shape(pageFields);

export const matchSortKeySchema = record({
  date: required(day()),
  seq: required(integer(0, Number.MAX_SAFE_INTEGER)),
});

export const rankingQuerySchema = record({
  ...periodFields,
  format: oneOf(MATCH_FORMATS),
  order: oneOf(RANKING_ORDERS).default('winRate'),
  minMatches: queryInteger(1, MAX_MIN_MATCHES).default(1),
});
