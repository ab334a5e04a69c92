import { routes } from './routes.js';

export const attendanceTable = { routes };
