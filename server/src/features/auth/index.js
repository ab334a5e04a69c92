import { deleteExpiredSessions } from '../../platform/sessions.js';
import { mailCode } from './mailedCodes.js';
import { routes } from './routes.js';

export const auth = {
  routes,
  tasks: { mailCode, deleteExpiredSessions },
  cron: [{ task: 'deleteExpiredSessions', match: '0 18 * * *' }],
};
