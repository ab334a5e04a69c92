import {
  defineRule,
  id,
  integer,
  oneOf,
  pageFields,
  queryInteger,
  record,
  required,
  text,
} from '../common/fields.js';
import { REGIONS } from '../profile/regions.js';
import { PLAY_STYLES } from '../profile/schemas.js';

const MAX_SEQ = 2 ** 31 - 1;

export const REPORT_REASONS = ['harassment', 'spam', 'inappropriate', 'other'];

export const newMessageSchema = record({
  id: required(id()),
  to: required(id()),
  text: required(text(2000)),
});

export const pageQuerySchema = record(pageFields);

export const messageQuerySchema = record({
  ...pageFields,
  after: queryInteger(0, MAX_SEQ),
  before: queryInteger(0, MAX_SEQ).test(
    defineRule('invalid', (_before, { after }) => after === undefined),
  ),
});

export const seqSchema = record({ seq: required(integer(0, MAX_SEQ)) });

// A query string gives an unset filter as an empty value.
const optionalFilter = (options) => oneOf(options).transform((value) => value || undefined);

export const playerQuerySchema = record({
  ...pageFields,
  region: optionalFilter(REGIONS),
  playStyle: optionalFilter(PLAY_STYLES),
  q: text(60).default(''),
});

export const newReportSchema = record({
  id: id(),
  userId: required(id()),
  reason: required(oneOf(REPORT_REASONS)),
  note: text(500).default(''),
});
