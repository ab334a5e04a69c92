import { MAX_DISPLAY_NAME_LENGTH } from '@takkyu/core/profile/schemas.js';
import { listAttendees } from './attendees';

const listGuestNames = (visitorNames) => {
  const visitors = visitorNames.map((displayName) => ({ displayName }));
  return listAttendees({ roster: [], visitors }).map(({ guestName }) => guestName);
};

test('visitors with the same name are distinct guests', () => {
  expect(listGuestNames(['山田 太郎', '山田太郎', '山田 太郎'])).toEqual([
    '山田 太郎',
    '山田太郎 (2)',
    '山田 太郎 (3)',
  ]);
});

test('a numbered name stays within the length limit', () => {
  const longestName = '🏓'.repeat(MAX_DISPLAY_NAME_LENGTH);
  const [, numberedName] = listGuestNames([longestName, longestName]);
  expect(Array.from(numberedName)).toHaveLength(MAX_DISPLAY_NAME_LENGTH);
});
