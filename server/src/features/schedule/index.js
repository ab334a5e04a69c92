import { routes } from './routes.js';

export const schedule = { routes };
