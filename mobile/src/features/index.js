import { account } from './account';
import { announcements } from './announcements';
import { attendanceTable } from './attendanceTable';
import { auth } from './auth';
import { books } from './books';
import { feed } from './feed';
import { fees } from './fees';
import { leagues } from './leagues';
import { matches } from './matches';
import { messages } from './messages';
import { notifications } from './notifications';
import { profile } from './profile';
import { schedule } from './schedule';
import { scoreboard } from './scoreboard';
import { teams } from './teams';

/**
 * Every property of a feature is optional:
 * - `screens`, `signedOutScreens`: components by route name.
 * - `links`: link path patterns by route name.
 * - `slices`: Redux slices, persisted on the device.
 * - `unsavedWork`: `{labelKey, selectCount(state)}`, listed in the sign-out confirmation.
 * - `createSenders`, `startService`: see `openAccount`.
 */
export const features = [
  auth,
  profile,
  notifications,
  teams,
  messages,
  announcements,
  fees,
  books,
  schedule,
  attendanceTable,
  feed,
  matches,
  scoreboard,
  leagues,
  account,
];

/** A tab is `{name, component, labelKey, icon, useBadgeCount?}`. */
export const tabs = [schedule, fees, messages, matches, account].flatMap(
  (feature) => feature.tab ?? [],
);
