export const leagues = { routes: () => {} };
