import { routes } from './routes.js';

export const matches = { routes };
