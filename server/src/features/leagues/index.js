import { routes } from './routes.js';

export const leagues = { routes };
