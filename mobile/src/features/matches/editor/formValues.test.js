import { assignPlayer, buildRow, changeTeam, getRowError, updateRow } from './formValues';

const AOI = { userId: 'aoi' };
const KENJI = { userId: 'kenji' };
const GUEST = { guestName: 'Jun' };

test('assigning a player from the other side swaps the two', () => {
  expect(assignPlayer({ sideA: [AOI], sideB: [KENJI] }, { side: 'B', index: 0 }, AOI)).toEqual({
    sideA: [KENJI],
    sideB: [AOI],
  });
});

test('changing the team keeps only the user and guests', () => {
  expect(changeTeam({ sideA: [AOI, KENJI], sideB: [GUEST, null] }, null, AOI.userId)).toMatchObject(
    { sideA: [AOI, null], sideB: [GUEST, null] },
  );
});

test('no blank row follows the seventh game', () => {
  const rows = [...Array(6).fill(buildRow('b', 5)), { a: '', b: '' }];
  expect(updateRow(rows, 6, buildRow('b', 5))).toHaveLength(7);
});

test('a half-filled row has an error only after a submit', () => {
  const row = { a: '11', b: '' };
  expect(getRowError(row, false)).toBeNull();
  expect(getRowError(row, true)).toMatchObject({ code: 'pointsInvalid' });
});
