import { planFees } from './fees.js';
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
  planFees,
  planSchedule,
  planMatches,
  planNotifications,
];
