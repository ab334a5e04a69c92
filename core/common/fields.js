/**
 * The parts that every schema is built from, for forms and the server alike. A field tidies text
 * but never turns one type into another. A problem is `{code, ...figures}`, for the app to word.
 */
import { array, mixed, object } from 'yup';
import { isDay } from './dates.js';
import { isBackwards } from './periods.js';
import { isStorable, lengthOf, trimmed } from './text.js';

const INVALID = { code: 'invalid' };
const REQUIRED = { code: 'required' };

const FIRST_YEAR = 1970;
const LAST_YEAR = 2199;
const DEFAULT_PAGE_ROWS = 50;
const MAX_PAGE_ROWS = 200;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const TIME_WITH_OFFSET = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;

const isString = (value) => typeof value === 'string';
const strictly = (schema) => schema.typeError(INVALID).nonNullable(REQUIRED);

/** A test for `field.test(...)`. An absent value passes, since that is `required`'s concern. */
export const rule = (code, holds, figures) => ({
  name: code,
  message: { code, ...figures },
  skipAbsent: true,
  test: (value, { parent }) => holds(value, parent),
});

/** The field may be left out, but not given empty. */
export const filled = (field) => field.test(rule('required', (value) => value !== ''));

export const required = (field) => filled(field.defined(REQUIRED).nonNullable(REQUIRED));

/** Text that `tidy` turns into its one spelling before any rule sees it. */
export const tidied = (tidy) =>
  strictly(mixed(isString))
    .transform((value) => (isString(value) ? tidy(value) : value))
    .test(rule('unusableCharacter', isStorable));

export const atMost = (max) => rule('tooLong', (value) => lengthOf(value) <= max, { max });

export const text = (max) => tidied(trimmed).test(atMost(max));

export const flag = () => strictly(mixed((value) => typeof value === 'boolean'));

export const choice = (options) => strictly(mixed()).oneOf(options, INVALID);

export const integer = (min, max) =>
  strictly(mixed(Number.isInteger)).test(
    rule('outOfRange', (value) => value >= min && value <= max, { min, max }),
  );

/** A query string has only text, so this is the one field that reads a number from it. */
export const integerInQuery = (min, max) =>
  integer(min, max).transform((value) =>
    isString(value) && /^\d+$/.test(value) ? Number(value) : value,
  );

export const id = () =>
  tidied((value) => value.toLowerCase()).test(rule('invalid', (value) => UUID.test(value)));

const withinYears = rule(
  'yearOutOfRange',
  (value) => value >= String(FIRST_YEAR) && value < String(LAST_YEAR + 1),
  { min: FIRST_YEAR, max: LAST_YEAR },
);

export const day = () => strictly(mixed((v) => isString(v) && isDay(v))).test(withinYears);

const isInstant = (value) =>
  isString(value) && isDay(value.slice(0, 10)) && TIME_WITH_OFFSET.test(value.slice(10));

/** Any ISO 8601 instant with an offset, respelled in UTC so that instants compare as text. */
export const instant = () =>
  strictly(mixed(isInstant))
    .transform((value) => (isInstant(value) ? new Date(value).toISOString() : value))
    .test(withinYears);

export const record = (fields) => strictly(object(fields)).default(undefined);

export const listOf = (item, min, max) =>
  strictly(array(item))
    // One item past the limit proves the list too long, and spares checking thousands.
    .transform((value) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .test(rule('wrongCount', ({ length }) => length >= min && length <= max, { min, max }));

/** The schema of a route's `:parameters`, which are all ids. */
export const ids = (...names) =>
  record(Object.fromEntries(names.map((name) => [name, id().defined(REQUIRED)])));

export const pageFields = {
  limit: integerInQuery(1, MAX_PAGE_ROWS).default(DEFAULT_PAGE_ROWS),
  cursor: text(1000),
};

export const periodFields = {
  from: day(),
  to: day().test(rule('rangeBackwards', (to, { from }) => !isBackwards({ from, to }))),
};

export const color = () =>
  tidied((value) => value.toUpperCase()).test(rule('invalid', (v) => /^#[0-9A-F]{6}$/.test(v)));
