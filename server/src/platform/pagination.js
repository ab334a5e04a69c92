import { commonErrors } from '@takkyu/core/common/errors.js';
import { validateInput } from '@takkyu/core/common/validation.js';

/** Returns the sort key in `cursor`, validated by `keySchema`, or undefined for the first page. */
export const decodeCursor = (cursor, keySchema) => {
  if (!cursor) return undefined;
  try {
    return validateInput(keySchema, JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw commonErrors.invalidInput({ fields: { cursor: { code: 'invalid' } } });
  }
};

/** Builds a page from up to `limit + 1` rows. `next` encodes the last item's `keySchema` fields. */
export const toPage = (rows, limit, keySchema) => {
  const items = rows.slice(0, limit);
  if (rows.length <= limit) return { items, next: null };
  const sortKey = JSON.stringify(items.at(-1), Object.keys(keySchema.fields));
  return { items, next: Buffer.from(sortKey).toString('base64url') };
};

/** Wraps an unpaginated list in the page shape. */
export const toSinglePage = (items) => ({ items, next: null });
