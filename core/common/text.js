/** Counts code points, as PostgreSQL does: 🏓 is one. */
export const lengthOf = (text) => Array.from(text).length;

/** Full-width letters, digits and spaces become plain ones, and half-width kana full. */
export const foldWidth = (text) => text.normalize('NFKC');

// Zero-width characters and direction marks come along unseen with text copied from a chat.
const SPACE = /[\s\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
// A Japanese keyboard gives ー or − where a hyphen was meant.
const DASH = /[-\u2010-\u2015\u2212ー]/g;

export const withoutSpaces = (text) => text.replace(SPACE, '');

export const isBlank = (text) => withoutSpaces(text) === '';

export const trimmed = (text) => (isBlank(text) ? '' : text.trim());

/** `ａｂｃｄ-2345` and `1234 5678` as the codes that they spell. */
export const plainCode = (text) => withoutSpaces(foldWidth(text)).replace(DASH, '').toUpperCase();

const isHalfSurrogate = (character) =>
  character.length === 1 && character >= '\uD800' && character <= '\uDFFF';

/** PostgreSQL refuses NUL, and half of a surrogate pair would be stored as another character. */
export const isStorable = (text) => !text.includes('\0') && !Array.from(text).some(isHalfSurrogate);
