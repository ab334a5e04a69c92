/**
 * Converts between matches and the editor's values. There, a side has null for an empty slot, and
 * `games` are rows of typed text that end with one blank row while another game fits.
 */
import {
  getGameError,
  getWinnerPoints,
  MAX_GAME_COUNT,
  parsePoints,
} from '@takkyu/core/matches/games.js';
import {
  getPlayerKey,
  isGuest,
  SIDE_FIELDS,
  SIDE_SIZES,
  SIDES,
} from '@takkyu/core/matches/players.js';

const isBlankRow = ({ a, b }) => a.trim() === '' && b.trim() === '';

const appendBlankRow = (rows) =>
  rows.length < MAX_GAME_COUNT && !rows.some(isBlankRow) ? [...rows, { a: '', b: '' }] : rows;

export const parseGame = ({ a, b }) => ({ a: parsePoints(a), b: parsePoints(b) });

export const listValidGames = (rows) => rows.map(parseGame).filter((game) => !getGameError(game));

/** A row with one empty box is still being typed, so it has an error only after a submit. */
export const getRowError = (row, isSubmitted) => {
  const isFilled = row.a !== '' && row.b !== '';
  return !isBlankRow(row) && (isFilled || isSubmitted) ? getGameError(parseGame(row)) : null;
};

export const findBlankRowIndex = (rows) => rows.findIndex(isBlankRow);

export const updateRow = (rows, index, changes) =>
  appendBlankRow(rows.map((row, rowIndex) => (rowIndex === index ? { ...row, ...changes } : row)));

export const removeRow = (rows, index) =>
  appendBlankRow(rows.filter((_, rowIndex) => rowIndex !== index));

/** Builds the row in which `loserField`, "a" or "b", has `loserPoints`. */
export const buildRow = (loserField, loserPoints) => {
  const winnerText = String(getWinnerPoints(loserPoints));
  return { a: winnerText, b: winnerText, [loserField]: String(loserPoints) };
};

const mapSides = (values, mapSide) =>
  Object.fromEntries(
    SIDES.map((side) => [SIDE_FIELDS[side], mapSide(values[SIDE_FIELDS[side]], side)]),
  );

/** Returns the first empty `{side, index}`, or undefined. */
export const findEmptySlot = (values) =>
  SIDES.map((side) => ({ side, index: values[SIDE_FIELDS[side]].indexOf(null) })).find(
    ({ index }) => index >= 0,
  );

export const getSlotPlayer = (values, { side, index }) => values[SIDE_FIELDS[side]][index];

/** Returns both sides with `player` in `slot`. A player from another slot swaps with its occupant. */
export const assignPlayer = (values, slot, player) =>
  mapSides(values, (players, side) =>
    players.map((current, index) => {
      if (side === slot.side && index === slot.index) return player;
      const isMoved = current && getPlayerKey(current) === getPlayerKey(player);
      return isMoved ? getSlotPlayer(values, slot) : current;
    }),
  );

export const changeFormat = (values, format) => ({
  format,
  ...mapSides(values, (players) =>
    Array.from({ length: SIDE_SIZES[format] }, (_, index) => players[index] ?? null),
  ),
});

/** Keeps guests and the user, whose id is `userId`. Other members belong to the previous team. */
export const changeTeam = (values, teamId, userId) => ({
  teamId,
  isEventAutomatic: true,
  ...mapSides(values, (players) =>
    players.map((player) =>
      player && (isGuest(player) || player.userId === userId) ? player : null,
    ),
  ),
});

/**
 * `preset` is `{teamId, date?, eventId?, eventTitle?}`. That of a league match also has both sides,
 * `leagueId`, and the players' `indexA` and `indexB` in the league.
 */
export const getNewMatchValues = ({ id, ownPlayer, today, preset }) => ({
  id,
  date: today,
  eventId: null,
  eventTitle: null,
  isEventAutomatic: !preset.eventId,
  format: 'singles',
  sideA: [ownPlayer],
  sideB: [null],
  games: appendBlankRow([]),
  ...preset,
});

export const toFormValues = (match) => {
  const { id, teamId, date, eventId, eventTitle, format, sideA, sideB } = match;
  const { leagueId, indexA, indexB } = match;
  const games = appendBlankRow(match.games.map(({ a, b }) => ({ a: String(a), b: String(b) })));
  return {
    id,
    teamId,
    date,
    eventId,
    eventTitle,
    isEventAutomatic: false,
    format,
    sideA,
    sideB,
    games,
    leagueId,
    indexA,
    indexB,
  };
};

/** Returns the input of `newMatchSchema`, still with the display fields that validation strips. */
export const toMatchInput = ({ isEventAutomatic, ...values }) => ({
  ...values,
  ...mapSides(values, (players) => players.filter(Boolean)),
  games: values.games.filter((row) => !isBlankRow(row)).map(parseGame),
});
