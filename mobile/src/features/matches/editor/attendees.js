import { foldName } from '@takkyu/core/common/text.js';
import { MAX_DISPLAY_NAME_LENGTH } from '@takkyu/core/profile/schemas.js';

const appendNumber = (name, number) => {
  const suffix = ` (${number})`;
  const codePoints = Array.from(name).slice(0, MAX_DISPLAY_NAME_LENGTH - suffix.length);
  return codePoints.join('') + suffix;
};

/** A guest is identified by name, so a repeated name gets a number: "Jun Hara (2)". */
const toGuests = (visitors) => {
  const usedNames = new Set();
  return visitors.map(({ displayName }) => {
    let guestName = displayName;
    for (let number = 2; usedNames.has(foldName(guestName)); number += 1) {
      guestName = appendNumber(displayName, number);
    }
    usedNames.add(foldName(guestName));
    return { guestName, displayName: guestName };
  });
};

/** The players at `event`, which is optional: its Yes answers, then its visitors as guests. */
export const listAttendees = (event) => [
  ...(event?.roster ?? [])
    .filter(({ answer }) => answer === 'yes')
    .map(({ userId, displayName, photoUrl }) => ({ userId, displayName, photoUrl })),
  ...toGuests(event?.visitors ?? []),
];
