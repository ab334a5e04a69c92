export const schedule = { routes: () => {} };
