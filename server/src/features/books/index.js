import { routes } from './routes.js';

export const books = { routes };
