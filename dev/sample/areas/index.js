import { planAnnouncements } from './announcements.js';
import { planBooks } from './books.js';
import { planFees } from './fees.js';
import { planLeagues } from './leagues.js';
import { planMatches } from './matches.js';
import { planMessages } from './messages.js';
import { planNotifications } from './notifications.js';
import { planProfiles } from './profile.js';
import { planSchedule } from './schedule.js';
import { planTeams } from './teams.js';

/**
 * Each planner takes `{context, timeline, userIds, teams}` and adds actions to `timeline`.
 * `userIds` and `teams` are filled as actions run, so read them only inside an action.
 */
export const areaPlanners = [
  planProfiles,
  planTeams,
  planMessages,
  planAnnouncements,
  planFees,
  planBooks,
  planSchedule,
  planMatches,
  planLeagues,
  planNotifications,
];
