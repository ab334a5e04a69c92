import { routes } from './routes.js';

export const fees = { routes };
