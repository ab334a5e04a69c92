import { check } from '@takkyu/core/common/check.js';
import { commonRefusals } from '@takkyu/core/common/refusals.js';

/** The place in a list that a cursor names, checked by `schema`, or undefined on the first page. */
export const readCursor = (cursor, schema) => {
  if (!cursor) return undefined;
  try {
    return check(schema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw commonRefusals.invalidInput({ fields: { cursor: { code: 'invalid' } } });
  }
};

/** Makes a page from up to `limit + 1` rows. Its cursor holds the last row's fields in `schema`. */
export const pageOf = (rows, limit, schema) => {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, next: null };
  const place = JSON.stringify(items.at(-1), Object.keys(schema.fields));
  return { items, next: Buffer.from(place).toString('base64url') };
};

/** A list that is never paged, in the shape of one that is. */
export const wholeList = (items) => ({ items, next: null });
