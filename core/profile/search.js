import { foldName, normalizeDashes } from '../common/text.js';

const HIRAGANA = /[ぁ-ゖゝゞ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const toKatakana = (text) =>
  text.replace(HIRAGANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_OFFSET));

/** Removes the differences that search ignores: width, case, kana script, dashes and whitespace. */
export const foldSearchText = (text) => toKatakana(normalizeDashes(foldName(text)));

/** A folded query contains no newline, so it cannot match across the two fields. */
export const buildSearchText = ({ displayName, regionDetail }) =>
  [displayName, regionDetail].map(foldSearchText).join('\n');
