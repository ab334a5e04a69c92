import {
  arrayOf,
  day,
  defineRule,
  id,
  integer,
  pageFields,
  record,
  required,
} from '../common/fields.js';
import { removeDuplicatePlayers } from '../matches/players.js';
import { matchValuesSchema, playerSchema } from '../matches/schemas.js';
import { bestOf } from '../scoreboard/schemas.js';
import { GROUP_LABELS, MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from './groups.js';
import { getMaxTableCount } from './orderOfPlay.js';

const groupListSchema = arrayOf(
  required(arrayOf(playerSchema, MIN_PLAYER_COUNT, MAX_PLAYER_COUNT)),
  1,
  GROUP_LABELS.length,
);

// The rule passes while any group is invalid, which that group's own rules report.
const distinctPlayersRule = defineRule(
  'leaguePlayerRepeated',
  (groups) =>
    !groupListSchema.isValidSync(groups) ||
    removeDuplicatePlayers(groups.flat()).length === groups.flat().length,
);

export const newLeaguesSchema = record({
  id: id(),
  teamId: required(id()),
  eventId: id().nullable().default(null),
  date: required(day()),
  bestOf: bestOf(),
  tableCount: required(integer(1, getMaxTableCount(MAX_PLAYER_COUNT))),
  groups: required(groupListSchema).test(distinctPlayersRule),
});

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
