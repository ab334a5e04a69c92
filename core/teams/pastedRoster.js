/** Extracts names from text copied from a spreadsheet or a chat. */
import { foldName, normalizeWidth, removeInvisibleCharacters } from '../common/text.js';

const FULL_NAME_HEADER =
  /^(氏名|お?名前|(会員|選手|部員|参加者|メンバー)(氏?名)?|(full|member|player)?names?|members?|players?)$/;
const NAME_PART_HEADER = /^(姓|名|名字|苗字|(first|last|family|given|sur)name)$/;
const HEADER_ANNOTATION = /\(.*\)$/;
const READING_HEADER = /かな|カナ|がな|ガナ|よみ|読み|ローマ字/;

const BULLET = /^[-－‐–—*＊・･•●○◯◎■□◆◇★☆▪✓✔✅☑@＠①-⒇❶-❿㉑-㉟㊱-㊿]\uFE0F? ?/;
const LIST_NUMBER =
  /^(no[.．]? ?|№ ?)?[(（]?[\d０-９]{1,6}([.．)）、:： ]|\uFE0F?\u20E3)(?![\d０-９]) ?/i;
const LEADING_LABEL = /^([^:：]+)[:：] ?/;
const LEADING_TIME = /^\d{1,2}:\d\d/;
const HEADING = /^【[^】]*】$|:$/;
const TOTAL_ROW = /^([合小総]?計|以上|total)[: ]*(\d+ ?[名人]?)?$/i;
const DIGITS_AND_SYMBOLS = /^[\d -/:-@○◯×△年月日‐-―−ー─━_~〜]*$/;
const EMOJI_JOINER = '\u200D';
const EMAIL_ADDRESS = /[(（<]?[\w.+-]{1,64}[@＠][\w-]+(\.[\w-]+)+[)）>]?/g;
const PHONE_NUMBER = /[(（]?\+?[\d０-９][\d０-９ー－−-]{9,}[)）]?/g;
const DELIMITERS = ['\t', ',', ';', '，'];
const JAPANESE_COMMA = /[、､]/;

const normalizeCell = (cell) => cell.replace(/\s+/g, ' ').trim();

/** A spreadsheet quotes a cell that contains a line break, a quote or the delimiter. */
const splitRows = (text, delimiters) => {
  const cellPattern = new RegExp(
    `(?:"((?:[^"]|"")*)"|([^${delimiters}\n]*))([${delimiters}\n])`,
    'g',
  );
  const rows = [[]];
  for (const [, quoted, unquoted, terminator] of `${text}\n`.matchAll(cellPattern)) {
    rows.at(-1).push(normalizeCell(quoted?.replaceAll('""', '"') ?? unquoted));
    if (terminator === '\n') rows.push([]);
  }
  return rows.filter((row) => row.some(Boolean));
};

/** `氏名（漢字）` has the key of `氏名`, but `氏名（カナ）` heads a column of readings. */
const getHeaderKey = (cell) => {
  const key = foldName(cell);
  return READING_HEADER.test(key) ? key : key.replace(HEADER_ANNOTATION, '');
};

/** Returns the indexes of the name columns if `row` is a header, and an empty array otherwise. */
const findHeaderIndexes = (row) => {
  const findIndexes = (pattern) =>
    row.flatMap((cell, index) => (pattern.test(getHeaderKey(cell)) ? [index] : []));
  const fullNameIndexes = findIndexes(FULL_NAME_HEADER);
  return fullNameIndexes.length > 0 ? fullNameIndexes.slice(0, 1) : findIndexes(NAME_PART_HEADER);
};

const isHeader = (row) => findHeaderIndexes(row).length > 0;

const listMultiCellRows = (rows) => rows.filter((row) => row.length > 1);

/** Uses the delimiter that splits the most rows, since a cell may contain one of the others. */
const splitByBestDelimiter = (text) =>
  DELIMITERS.map((delimiter) => ({ delimiter, rows: splitRows(text, delimiter) })).reduce(
    (best, other) =>
      listMultiCellRows(other.rows).length > listMultiCellRows(best.rows).length ? other : best,
  );

const isTable = (rows, delimiter) => {
  const multiCellRows = listMultiCellRows(rows);
  if (multiCellRows.some(isHeader)) return true;
  return rows.length === 1 ? delimiter === '\t' : multiCellRows.length * 2 > rows.length;
};

/** Returns the rows of a table, or one row for each item of a list. */
const parseRows = (pastedText) => {
  const text = pastedText
    .split(EMOJI_JOINER)
    .map(removeInvisibleCharacters)
    .join(EMOJI_JOINER)
    .replaceAll('\uFEFF', '')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const { delimiter, rows } = splitByBestDelimiter(text);
  if (isTable(rows, delimiter)) return rows;
  return splitRows(text, DELIMITERS.join(''))
    .flat()
    .map((cell) => [cell]);
};

/** Removes a label such as `参加者：`, list markers, email addresses and phone numbers. */
const extractName = (cell) =>
  cell
    .replace(LEADING_LABEL, (prefix, label) => (isHeader([label]) ? '' : prefix))
    .replace(LIST_NUMBER, '')
    .replace(BULLET, '')
    .replace(EMAIL_ADDRESS, '')
    .replace(PHONE_NUMBER, '');

const isName = (text) =>
  ![HEADING, TOTAL_ROW, LEADING_TIME, DIGITS_AND_SYMBOLS].some((pattern) =>
    pattern.test(normalizeWidth(text)),
  );

/** Returns `{index, sample, nameCount}` for each column that has a name in at least half of `rows`. */
const listTextColumns = (rows) => {
  const columns = [];
  for (const row of rows) {
    row.map(extractName).forEach((cell, index) => {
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
  const header = allRows.find(isHeader);
  // Above the header of a table are its title rows. In a plain list, those rows may be names.
  const firstRowIndex = header?.length > 1 ? allRows.indexOf(header) : 0;
  const rows = allRows.slice(firstRowIndex).filter((row) => !isHeader(row));

  const columns = listTextColumns(rows);
  const defaultIndexes = header ? findHeaderIndexes(header) : [columns[0]?.index ?? 0];
  const columnIndexes = selectedIndexes ?? defaultIndexes;
  const names = rows
    .map((row) => columnIndexes.map((index) => extractName(row[index] ?? '')).join(' '))
    .flatMap((line) => line.split(JAPANESE_COMMA))
    .map(normalizeCell)
    .filter(isName);
  return { names, columns, columnIndexes };
};
