import fc from 'fast-check';
import { listFields, replaceField } from './requestFields.js';

const INTEGERS = [
  0,
  1,
  -1,
  2,
  11,
  31,
  99,
  200,
  1970,
  2198,
  32_768,
  1e6,
  2 ** 31 - 1,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
];
const DAYS = ['0000-01-01', '1970-01-01', '2027-01-08', '2027-02-29', '2199-12-31', '9999-12-31'];
const TIMES = ['T00:00Z', 'T00:00:00+19:59', 'T23:59:59.999999999-19:59', 'T23:59:60Z', 'T24:00Z'];
const TEXTS = [
  '',
  ' ',
  '\0',
  '\uD800',
  '\u200B',
  '%_\\',
  "'); --",
  '{"a",NULL}',
  '__proto__',
  '㍿'.repeat(30),
  '🏓'.repeat(501),
];

const integer = fc.constantFrom(...INTEGERS);
const day = fc.constantFrom(...DAYS);
const instant = fc.tuple(day, fc.constantFrom(...TIMES)).map((parts) => parts.join(''));
const text = fc.oneof(fc.constantFrom(...TEXTS), fc.string({ unit: 'binary' }));

const anyValue = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    true,
    0.5,
    [],
    [null],
    [[]],
    {},
    { length: 1e9 },
    { toString: 1 },
    { constructor: 1 },
  ),
  fc.jsonValue({ maxDepth: 2 }),
  integer,
  text,
);

const encodeCursor = (sortKey) =>
  Buffer.from(JSON.stringify(sortKey ?? null)).toString('base64url');

// Has the fields of every list's sort key, so that it gets past the decoding of any cursor.
const sortKey = fc.record({
  id: fc.uuid(),
  seq: integer,
  date: day,
  dueDate: day,
  lastMessageAt: instant,
  displayName: text,
});

/** Values of the same format as the field's valid one, which are the likeliest to reach the SQL. */
const getSimilarValues = ({ keys, value }, ids) => {
  if (keys.at(-1) === 'cursor') return fc.oneof(sortKey, anyValue).map(encodeCursor);
  if (typeof value === 'number') return integer;
  if (typeof value === 'boolean') return fc.boolean();
  if (Array.isArray(value)) return fc.array(fc.constantFrom(...value));
  if (typeof value !== 'string') return anyValue;
  if (/^[\da-f-]{36}$/.test(value)) return fc.constantFrom(...ids);
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return instant;
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return day;
  return /^\d+$/.test(value) ? integer.map(String) : text;
};

/** Generates `request` with one or two fields replaced. `ids` are those of existing records. */
export const generateMutations = (request, ids) => {
  if (request.file) {
    const truncatedFile = fc
      .nat(request.file.length)
      .map((length) => request.file.subarray(0, length));
    return fc.oneof(truncatedFile, fc.uint8Array()).map((file) => ({ ...request, file }));
  }
  const fields = [
    ...listFields(request),
    { keys: request.method === 'GET' ? ['query', 'unknown'] : ['body'] },
  ];
  const replacement = fc.oneof(
    ...fields.map((field) =>
      fc.oneof(getSimilarValues(field, ids), anyValue).map((value) => ({ ...field, value })),
    ),
  );
  return fc
    .array(replacement, { minLength: 1, maxLength: 2 })
    .map((replacements) =>
      replacements.reduce((result, { keys, value }) => replaceField(result, keys, value), request),
    );
};
