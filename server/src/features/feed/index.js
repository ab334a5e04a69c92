import { routes } from './routes.js';

export const feed = { routes };
