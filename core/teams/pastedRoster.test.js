import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyNames } from './names.js';
import { parsePastedRoster } from './pastedRoster.js';

const EXPECTED_NAMES = ['山田 太郎', '佐藤 花子'];
const EQUIVALENT_PASTES = {
  'one name a line': '山田 太郎\n佐藤 花子',
  'CRLF and blank lines': '\r\n山田 太郎\r\n　\r\n佐藤 花子\r\n',
  'full-width and invisible characters': '\uFEFF　山田　太郎\u200B\n佐藤\u00A0 花子　',
  'a numbered list': '1. 山田 太郎\n２）佐藤 花子',
  'membership numbers': 'No.3 山田 太郎\n1001 佐藤 花子',
  'a meeting time above the names': '19:00 集合\n山田 太郎\n佐藤 花子',
  'circled numbers': '①山田 太郎\n② 佐藤 花子',
  'bullets under a heading': '【参加者】\n・山田 太郎\n- 佐藤 花子',
  'mentions under a label': 'メンバー：\n@山田 太郎\n@佐藤 花子',
  'one line with Japanese commas': '山田 太郎、佐藤 花子',
  'one line with commas': '山田 太郎, 佐藤 花子',
  'rows with a number and a phone number': '1\t山田 太郎\t090-0000-0001\n2\t佐藤 花子\t',
  'rows that start with an email address': 'a@example.com\t山田 太郎\nb@example.com\t佐藤 花子',
  'a quoted cell with a line break': '"山田\n太郎"\t"主将\n""左"""\n"佐藤 花子"\t',
  'a title and a header': '会員名簿\t\t\n班\t氏　名\t住所\nA\t山田 太郎\t浦和\nB\t佐藤 花子\t大宮',
  'family and given name columns': 'No\t姓\t名\n1\t山田\t太郎\n2\t佐藤\t花子',
  'a single column with a header': '名前\n山田 太郎\n佐藤 花子',
  'a label between two names': '山田 太郎\nメンバー\n佐藤 花子',
  'a list with a comma in one line': '【参加者】\n山田 太郎, 佐藤 花子',
  'a list with one indented line': '\t山田 太郎\n佐藤 花子',
  'a label before the first name': '参加者：山田 太郎、佐藤 花子',
  'a half-width Japanese comma': '山田 太郎､佐藤 花子',
  'contact details after the names':
    '山田 太郎 ０９０ー００００ー０００１\n佐藤 花子（b@example.com）',
  'keycap and filled numbers': '1\uFE0F\u20E3山田 太郎\n❷ 佐藤 花子',
  'separator lines': '━━━━\n山田 太郎\nーーーー\n佐藤 花子\n———',
  'annotated headers': '氏名（カナ）\t氏名（漢字）\nヤマダ\t山田 太郎\nサトウ\t佐藤 花子',
  'semicolons with a comma in a cell': 'Name;Dues\n山田 太郎;1,000\n佐藤 花子;2,000',
  'CSV with a tab in a cell': 'No,氏名\n1,山田\t太郎\n2,佐藤 花子',
  'a table with full-width commas': '氏名，住所\n山田 太郎，浦和\n佐藤 花子，大宮',
  'one line with a full-width comma': '山田 太郎，佐藤 花子',
  'a row of totals': '氏名\t会費\n山田 太郎\t500\n佐藤 花子\t500\n合計\t1000',
  'a head count under the names': '山田 太郎\n佐藤 花子\n以上２名',
  CSV: 'Name,Joined\n"山田 太郎",2020/4/1\n佐藤 花子,2021/4/1',
};

for (const [description, text] of Object.entries(EQUIVALENT_PASTES)) {
  test(`parses ${description}`, () => {
    assert.deepEqual(parsePastedRoster(text).names, EXPECTED_NAMES);
  });
}

test('keeps punctuation, digits and emoji inside a name', () => {
  const names = [
    'ジョン・スミス',
    'Mary-Jane O’Neil',
    '"Ace" Ken',
    '佐藤 (2)',
    '3年 田中',
    '葛\u{E0100}城',
    'Mei🏓👩\u200D🎨',
  ];
  assert.deepEqual(parsePastedRoster(names.join('\n')).names, names);
});

test('joins the selected columns', () => {
  assert.deepEqual(parsePastedRoster('山田\t太郎\n佐藤\t花子', [0, 1]).names, EXPECTED_NAMES);
});

test('offers only the columns that contain text', () => {
  const { columns } = parsePastedRoster('1\t山田\t○\t太郎\n2\t佐藤\t×\t花子');
  assert.deepEqual(
    columns.map(({ sample }) => sample),
    ['山田', '太郎'],
  );
});

test('blank text has no names', () => {
  assert.deepEqual(parsePastedRoster(' \n\t\n').names, []);
});

test('a header without rows has no names', () => {
  assert.deepEqual(parsePastedRoster('No,氏名,入会日').names, []);
});

test('duplicates and current members match regardless of width, case and spaces', () => {
  const entries = classifyNames(
    ['山田 太郎', '山田太郎', 'ＡＯＩ mori'],
    [{ displayName: 'Aoi Mori' }],
  );
  assert.deepEqual(
    entries.map(({ status }) => status),
    ['new', 'duplicate', 'inTeam'],
  );
});
