import { requestDueReplies } from './replyRequests.js';
import { routes } from './routes.js';

export const schedule = {
  routes,
  tasks: { requestDueReplies },
  cron: [{ task: 'requestDueReplies', match: '*/15 * * * *' }],
};
