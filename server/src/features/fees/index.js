import { billMonthlyDues } from './monthlyDues.js';
import { routes } from './routes.js';

export const fees = {
  routes,
  tasks: { billMonthlyDues },
  // Cron runs in UTC, and a month starts on a quarter hour in every zone.
  cron: [{ task: 'billMonthlyDues', match: '*/15 * * * *', options: { maxAttempts: 1 } }],
};
