import { auth } from './auth/index.js';
import { fees } from './fees/index.js';
import { matches } from './matches/index.js';
import { messages } from './messages/index.js';
import { profile } from './profile/index.js';
import { schedule } from './schedule/index.js';
import { teams } from './teams/index.js';

/** Each feature has `routes`, and optionally `tasks`, `cron`, `listRooms` and `socketHandlers`. */
export const features = [auth, profile, teams, messages, fees, schedule, matches];
