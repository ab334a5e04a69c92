import { oneOf, required } from '../common/fields.js';
import { newMatchSchema } from '../matches/schemas.js';
import { BEST_OF_OPTIONS } from './score.js';

export const bestOf = () => required(oneOf(BEST_OF_OPTIONS));

export const scoreboardSetupSchema = newMatchSchema.omit(['games']).shape({ bestOf: bestOf() });
