import { account } from './account/index.js';
import { announcements } from './announcements/index.js';
import { attendanceTable } from './attendanceTable/index.js';
import { auth } from './auth/index.js';
import { books } from './books/index.js';
import { feed } from './feed/index.js';
import { fees } from './fees/index.js';
import { leagues } from './leagues/index.js';
import { matches } from './matches/index.js';
import { messages } from './messages/index.js';
import { notifications } from './notifications/index.js';
import { profile } from './profile/index.js';
import { schedule } from './schedule/index.js';
import { teams } from './teams/index.js';

/** Each feature has `routes`, and optionally `tasks`, `cron`, `listRooms` and `socketHandlers`. */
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
  leagues,
  account,
];
