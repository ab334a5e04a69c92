/** Matches PostgreSQL's char_length: 🏓 counts as one. */
export const countCodePoints = (text) => Array.from(text).length;

/** Converts full-width ASCII to ASCII and half-width kana to full-width. */
export const normalizeWidth = (text) => text.normalize('NFKC');

// Text pasted from chat apps often contains zero-width characters and direction marks.
const INVISIBLE = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
// Input methods append one to select a glyph, as in the surname 葛城, or an emoji's colour form.
const VARIATION_SELECTOR = /[\uFE00-\uFE0F]|[\u{E0100}-\u{E01EF}]/gu;
// Japanese input methods produce ー or − for the hyphen key.
const DASH = /[-\u2010-\u2015\u2212ー]/g;

export const removeInvisibleCharacters = (text) => text.replace(INVISIBLE, '');

const removeWhitespace = (text) => removeInvisibleCharacters(text).replace(/\s/g, '');

export const normalizeDashes = (text) => text.replace(DASH, '-');

export const isBlank = (text) => removeWhitespace(text) === '';

export const trimText = (text) => (isBlank(text) ? '' : text.trim());

/** Returns a comparison key that ignores width, case, whitespace and glyph variants. */
export const foldName = (name) =>
  removeWhitespace(normalizeWidth(name)).replace(VARIATION_SELECTOR, '').toLowerCase();

/** Normalizes a typed number: `－１ １` becomes `-11`. */
export const normalizeNumericText = (text) =>
  normalizeDashes(removeWhitespace(normalizeWidth(text)));

/** Normalizes a typed code: `ａｂｃｄ-2345` becomes `ABCD2345`. */
export const normalizeCode = (text) => normalizeNumericText(text).replaceAll('-', '').toUpperCase();

const isLoneSurrogate = (character) =>
  character.length === 1 && character >= '\uD800' && character <= '\uDFFF';

/** PostgreSQL rejects NUL, and UTF-8 encoding would replace a lone surrogate with U+FFFD. */
export const isStorable = (text) => !text.includes('\0') && !Array.from(text).some(isLoneSurrogate);
