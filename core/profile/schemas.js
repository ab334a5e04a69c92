import { oneOf, nonEmpty, boolean, record, defineRule, text } from '../common/fields.js';
import { LANGUAGES } from '../common/languages.js';
import { countCodePoints } from '../common/text.js';
import { REGIONS } from './regions.js';

export const PLAY_STYLES = [
  'shakehand_attack',
  'shakehand_cut',
  'penhold_attack',
  'penhold_cut',
  'all_round',
  'other',
];

const MAX_EQUIPMENT_LENGTH = 200;

const fitsBesideRacket = defineRule(
  'equipmentTooLong',
  (rubber, { racket }) =>
    countCodePoints(rubber) + countCodePoints(racket ?? '') <= MAX_EQUIPMENT_LENGTH,
  { max: MAX_EQUIPMENT_LENGTH },
);

export const MAX_DISPLAY_NAME_LENGTH = 30;

export const displayName = () => nonEmpty(text(MAX_DISPLAY_NAME_LENGTH));

export const equipmentSchema = record({
  racket: text(MAX_EQUIPMENT_LENGTH),
  rubber: text(MAX_EQUIPMENT_LENGTH).test(fitsBesideRacket),
});

export const profileSchema = equipmentSchema.shape({
  displayName: displayName(),
  playStyle: oneOf(PLAY_STYLES).nullable(),
  region: oneOf(REGIONS).nullable(),
  regionDetail: text(60),
  discoverable: boolean(),
  language: oneOf(LANGUAGES),
});

/** The body of PATCH /me. `equipment` is ignored beside `racket` or `rubber`, which derive it. */
export const profileRequestSchema = profileSchema.shape({
  pushEnabled: boolean(),
  equipment: text(MAX_EQUIPMENT_LENGTH).when(['racket', 'rubber'], (values, field) =>
    values.every((value) => value === undefined) ? field : field.transform(() => undefined),
  ),
});
