import {
  arrayOf,
  day,
  defineRule,
  id,
  integer,
  pageFields,
  record,
  required,
  text,
} from '../common/fields.js';
import { removeDuplicatePlayers } from '../matches/players.js';
import { matchValuesSchema, newMatchSchema, playerSchema } from '../matches/schemas.js';
import { bestOf } from '../scoreboard/schemas.js';
import { DEFAULT_BEST_OF } from '../scoreboard/score.js';
import { GROUP_LABELS, MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from './groups.js';
import { getMaxTableCount } from './orderOfPlay.js';

const playerListSchema = arrayOf(playerSchema, MIN_PLAYER_COUNT, MAX_PLAYER_COUNT);
const groupListSchema = arrayOf(required(playerListSchema), 1, GROUP_LABELS.length);

// The rule passes while any player is invalid, which that player's own rules report.
const withDistinctPlayers = (listSchema) =>
  listSchema.test(
    defineRule(
      'leaguePlayerRepeated',
      (list) =>
        !listSchema.isValidSync(list) ||
        removeDuplicatePlayers(list.flat()).length === list.flat().length,
    ),
  );

const groups = () => withDistinctPlayers(groupListSchema);

export const newLeaguesSchema = record({
  id: id(),
  teamId: required(id()),
  eventId: id().nullable().default(null),
  name: text(60).default(''),
  date: required(day()),
  bestOf: bestOf().default(DEFAULT_BEST_OF),
  tableCount: integer(1, getMaxTableCount(MAX_PLAYER_COUNT)).default(1),
  groups: required(groups()),
});

/** The body of POST /leagues: either `players` for one league, or `groups` for several. */
export const leagueRequestSchema = newLeaguesSchema.shape({
  players: withDistinctPlayers(playerListSchema).when('groups', ([groupList], field) =>
    groupList ? field.test(defineRule('invalid', () => false)) : required(field),
  ),
  groups: groups(),
});

/** The body of POST /matches. */
export const matchRequestSchema = newMatchSchema.shape({ leagueId: id().nullable() });

const playerIndex = () => required(integer(0, MAX_PLAYER_COUNT - 1));

const resultFields = {
  id: id(),
  indexA: playerIndex(),
  indexB: playerIndex().test(
    defineRule('playerRepeated', (indexB, { indexA }) => indexB !== indexA),
  ),
};

export const newForfeitSchema = record(resultFields);

export const newLeagueMatchSchema = matchValuesSchema.pick(['date', 'games']).shape(resultFields);

export const leagueQuerySchema = record({ teamId: required(id()), eventId: id(), ...pageFields });
