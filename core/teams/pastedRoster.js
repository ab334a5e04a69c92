/** Extracts names from text copied from a spreadsheet or a chat. */
import { foldName, normalizeWidth, removeInvisibleCharacters } from '../common/text.js';

const FULL_NAME_HEADER =
  /^(氏名|お?名前|(会員|選手|部員|メンバー)(氏?名)?|(full|member|player)?names?|members?|players?)$/;
const NAME_PART_HEADER = /^(姓|名|名字|苗字|(first|last|family|given|sur)name)$/;
const BULLET = /^[-－‐–—*＊・･•●○◯◎■□◆◇★☆▪✓✔✅☑@＠①-⑳㉑-㉟㊱-㊿]\uFE0F? ?/;
const LIST_NUMBER = /^(no[.．]? ?|№ ?)?[(（]?[\d０-９]{1,6}[.．)）、:： ](?![\d０-９]) ?/i;
const LEADING_TIME = /^\d{1,2}:\d\d/;
const HEADING = /^【[^】]*】$|:$/;
const DIGITS_AND_SYMBOLS = /^[\d -/:-@○◯×△年月日]*$/;
const EMOJI_JOINER = '\u200D';
const EMAIL_ADDRESS = /\w@[\w-]+\.\w/;

const findDelimiter = (text) =>
  ['\t', ',', ';'].find((delimiter) => text.includes(delimiter)) ?? '\t';

const normalizeCell = (cell) => cell.replace(/\s+/g, ' ').trim();

/** A spreadsheet quotes a cell that contains a line break, a quote or the delimiter. */
const splitRows = (text, delimiter) => {
  const cellPattern = new RegExp(
    `(?:"((?:[^"]|"")*)"|([^${delimiter}\n]*))([${delimiter}\n])`,
    'g',
  );
  const rows = [[]];
  for (const [, quoted, unquoted, terminator] of `${text}\n`.matchAll(cellPattern)) {
    rows.at(-1).push(normalizeCell(quoted?.replaceAll('""', '"') ?? unquoted));
    if (terminator === '\n') rows.push([]);
  }
  return rows.filter((row) => row.some(Boolean));
};

const parseRows = (pastedText) => {
  const text = pastedText
    .split(EMOJI_JOINER)
    .map(removeInvisibleCharacters)
    .join(EMOJI_JOINER)
    .replaceAll('\uFEFF', '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const delimiter = findDelimiter(text);
  const rows = splitRows(text, delimiter);
  const isInlineList = rows.length === 1 && delimiter !== '\t';
  return isInlineList ? rows[0].map((cell) => [cell]) : rows;
};

const removeListMarker = (cell) => cell.replace(LIST_NUMBER, '').replace(BULLET, '');

const isName = (text) =>
  ![HEADING, LEADING_TIME, DIGITS_AND_SYMBOLS, EMAIL_ADDRESS].some((pattern) =>
    pattern.test(normalizeWidth(text)),
  );

/** Returns the indexes of the name columns if `row` is a header, and an empty array otherwise. */
const findHeaderIndexes = (row) => {
  const findIndexes = (pattern) =>
    row.flatMap((cell, index) => (pattern.test(foldName(cell)) ? [index] : []));
  const fullNameIndexes = findIndexes(FULL_NAME_HEADER);
  return fullNameIndexes.length > 0 ? fullNameIndexes.slice(0, 1) : findIndexes(NAME_PART_HEADER);
};

/** Returns `{index, sample, nameCount}` for each column that has a name in at least half of `rows`. */
const listTextColumns = (rows) => {
  const columns = [];
  for (const row of rows) {
    row.map(removeListMarker).forEach((cell, index) => {
      if (!isName(cell)) return;
      columns[index] ??= { index, sample: cell, nameCount: 0 };
      columns[index].nameCount += 1;
    });
  }
  return columns.filter(({ nameCount }) => nameCount * 2 >= rows.length);
};

/**
 * Returns the `names`, the `columns` that could hold names, and the `columnIndexes` whose cells
 * were joined into each name. Without `selectedIndexes`, those are the columns that a header row
 * names, or else the first of `columns`.
 */
export const parsePastedRoster = (text, selectedIndexes) => {
  const allRows = parseRows(text);
  const isHeader = (row) => findHeaderIndexes(row).length > 0;
  const header = allRows.find(isHeader);
  // Above the header of a table are its title rows. In a plain list, those rows may be names.
  const firstRowIndex = header?.length > 1 ? allRows.indexOf(header) : 0;
  const rows = allRows.slice(firstRowIndex).filter((row) => !isHeader(row));

  const columns = listTextColumns(rows);
  const defaultIndexes = header ? findHeaderIndexes(header) : [columns[0]?.index ?? 0];
  const columnIndexes = selectedIndexes ?? defaultIndexes;
  const names = rows
    .map((row) => columnIndexes.map((index) => removeListMarker(row[index] ?? '')).join(' '))
    .flatMap((line) => line.split(/[、，]/))
    .map(normalizeCell)
    .filter(isName);
  return { names, columns, columnIndexes };
};
