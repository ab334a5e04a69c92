export const books = { routes: () => {} };
