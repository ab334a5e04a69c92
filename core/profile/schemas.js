import { choice, filled, flag, record, rule, text } from '../common/fields.js';
import { LANGUAGES } from '../common/languages.js';
import { lengthOf } from '../common/text.js';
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

const fitsBesideRacket = rule(
  'equipmentTooLong',
  (rubber, { racket }) => lengthOf(rubber) + lengthOf(racket ?? '') <= MAX_EQUIPMENT_LENGTH,
  { max: MAX_EQUIPMENT_LENGTH },
);

export const displayName = () => filled(text(30));

export const equipmentSchema = record({
  racket: text(MAX_EQUIPMENT_LENGTH),
  rubber: text(MAX_EQUIPMENT_LENGTH).test(fitsBesideRacket),
});

export const profileSchema = equipmentSchema.shape({
  displayName: displayName(),
  playStyle: choice(PLAY_STYLES).nullable(),
  region: choice(REGIONS).nullable(),
  regionDetail: text(60),
  discoverable: flag(),
  language: choice(LANGUAGES),
});
