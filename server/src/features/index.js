import { account } from './account/index.js';
import { auth } from './auth/index.js';
import { fees } from './fees/index.js';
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
  fees,
  schedule,
  matches,
  account,
];
