import { routes } from './routes.js';

export const account = { routes };
