import { routes } from './routes.js';

export const announcements = { routes };
