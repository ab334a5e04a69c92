import { DAY_MS } from '../common/dates.js';
import { LINK_PREFIX } from '../common/links.js';
import {
  normalizeCode,
  normalizeDashes,
  normalizeWidth,
  removeInvisibleCharacters,
} from '../common/text.js';

// No 0, O, 1, I or L, which are mistaken for each other.
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_DAYS = 7;

/** `randomBelow(n)` gives a whole number under n, and must be unguessable. */
export const newInvite = (randomBelow, now) => ({
  inviteCode: Array.from(
    { length: INVITE_CODE_LENGTH },
    () => ALPHABET[randomBelow(ALPHABET.length)],
  ).join(''),
  inviteExpiresAt: new Date(now.getTime() + INVITE_DAYS * DAY_MS).toISOString(),
});

/** `ABCD-2345`, which is easier to read aloud. */
export const spellInviteCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

export const inviteLink = (code) => `${LINK_PREFIX}join/${code}`;

const HALF = `[${ALPHABET}]{4}`;
// Most specific first: a team's name in a pasted invite can look like a code, and its link cannot.
const CODE_PATTERNS = [
  new RegExp(`${inviteLink('')}([a-z0-9]{8})\\b`, 'gi'),
  new RegExp(`\\b(${HALF}-${HALF})\\b`, 'g'),
  new RegExp(`\\b(${HALF} ?${HALF})\\b`, 'g'),
  new RegExp(`\\b(${HALF}-${HALF})\\b`, 'gi'),
  // The lookahead requires a digit, so that a word such as "Thursday" does not match.
  new RegExp(`\\b(?=[a-z]{0,7}\\d)(${HALF}${HALF})\\b`, 'gi'),
];

/** The different codes that a typed code or a whole pasted invite could mean. */
export const inviteCodesIn = (text) => {
  const typed = normalizeCode(text);
  if (typed.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(typed)) return [typed];
  const normalized = normalizeDashes(removeInvisibleCharacters(normalizeWidth(text)));
  for (const pattern of CODE_PATTERNS) {
    const codes = Array.from(normalized.matchAll(pattern), ([, code]) => normalizeCode(code));
    if (codes.length > 0) return Array.from(new Set(codes));
  }
  return [];
};
