export const messages = { routes: () => {} };
