import { auth } from './auth/index.js';
import { profile } from './profile/index.js';
import { teams } from './teams/index.js';

/** Each has `routes`, and may have `tasks`, `cron` and `roomsOf`. */
export const features = [auth, profile, teams];
