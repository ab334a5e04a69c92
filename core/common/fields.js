/**
 * Schema builders shared by forms and routes, named after their type as in yup. They normalize
 * strings but never coerce between types. An error message is `{code, ...values}`, which the app
 * translates.
 */
import { array, mixed, object } from 'yup';
import { isDay } from './dates.js';
import { isRangeInverted } from './periods.js';
import { countCodePoints, isStorable, trimText } from './text.js';

const INVALID = { code: 'invalid' };
const REQUIRED = { code: 'required' };

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;
const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 200;

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const HEX_COLOR = /^#[0-9A-F]{6}$/;
const TIME_WITH_OFFSET = /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)$/;

const isString = (value) => typeof value === 'string';
const isObject = (value) => typeof value === 'object' && value !== null;
const withTypeErrors = (schema) => schema.typeError(INVALID).nonNullable(REQUIRED);

// A sibling's rule still reads a value that failed its type check, so an object such as
// `{length: 1e9}` is emptied first.
const scalar = (isType) =>
  withTypeErrors(mixed(isType)).transform((value) => (isObject(value) ? {} : value));

/** Builds an argument for `schema.test()`. `isValid(value, parent)` is skipped for absent values. */
export const defineRule = (code, isValid, values) => ({
  name: code,
  message: { code, ...values },
  skipAbsent: true,
  test: (value, { parent }) => isValid(value, parent),
});

/** Allows `undefined` but rejects the empty string. */
export const nonEmpty = (field) => field.test(defineRule('required', (value) => value !== ''));

export const required = (field) => nonEmpty(field.defined(REQUIRED).nonNullable(REQUIRED));

/** A string that is passed through `normalize` before any rule runs. */
export const normalizedText = (normalize) =>
  scalar(isString)
    .transform((value) => (isString(value) ? normalize(value) : value))
    .test(defineRule('unusableCharacter', isStorable));

export const maxLength = (max) =>
  defineRule('tooLong', (value) => countCodePoints(value) <= max, { max });

export const text = (max) => normalizedText(trimText).test(maxLength(max));

/** Text that is stored as the empty string when the request clears it with null. */
export const clearableText = (max) => text(max).transform((value) => value ?? '');

export const boolean = () => scalar((value) => typeof value === 'boolean');

export const oneOf = (options) => scalar().oneOf(options, INVALID);

export const integer = (min, max) =>
  scalar(Number.isInteger).test(
    defineRule('outOfRange', (value) => value >= min && value <= max, { min, max }),
  );

/** An integer parsed from a query string. */
export const queryInteger = (min, max) =>
  integer(min, max).transform((value) =>
    isString(value) && /^\d+$/.test(value) ? Number(value) : value,
  );

/** A boolean parsed from a query string. Defaults to false. */
export const queryBoolean = () =>
  boolean()
    .transform((value) => (['true', 'false'].includes(value) ? value === 'true' : value))
    .default(false);

export const id = () =>
  normalizedText((value) => value.toLowerCase()).test(
    defineRule('invalid', (value) => UUID.test(value)),
  );

export const color = () =>
  normalizedText((value) => value.toUpperCase()).test(
    defineRule('invalid', (value) => HEX_COLOR.test(value)),
  );

const yearRangeRule = defineRule(
  'yearOutOfRange',
  (value) => value >= String(MIN_YEAR) && value < String(MAX_YEAR + 1),
  { min: MIN_YEAR, max: MAX_YEAR },
);

export const day = () => scalar((value) => isString(value) && isDay(value)).test(yearRangeRule);

const isInstant = (value) =>
  isString(value) && isDay(value.slice(0, 10)) && TIME_WITH_OFFSET.test(value.slice(10));

/** An ISO 8601 instant with an offset, normalized to UTC so that instants compare as strings. */
export const instant = () =>
  scalar(isInstant)
    .transform((value) => (isInstant(value) ? new Date(value).toISOString() : value))
    .test(yearRangeRule);

// yup looks input keys up in a plain object, and throws a TypeError for one such as "constructor".
const omitPrototypeKeys = (value) =>
  isObject(value) && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).filter(([key]) => !(key in Object.prototype)))
    : value;

export const record = (fields) =>
  withTypeErrors(object(fields)).transform(omitPrototypeKeys).default(undefined);

export const arrayOf = (item, min, max) =>
  withTypeErrors(array(item))
    // Truncating to max + 1 still fails the length rule, without validating thousands of items.
    .transform((value) => (Array.isArray(value) ? value.slice(0, max + 1) : value))
    .test(defineRule('wrongCount', ({ length }) => length >= min && length <= max, { min, max }));

/** The schema for a route's path parameters, all of which are ids. */
export const ids = (...names) =>
  record(Object.fromEntries(names.map((name) => [name, id().defined(REQUIRED)])));

export const pageFields = {
  limit: queryInteger(1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: text(1000),
};

export const periodFields = {
  from: day(),
  to: day().test(defineRule('rangeInverted', (to, { from }) => !isRangeInverted({ from, to }))),
};
