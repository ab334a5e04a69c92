export const matches = { routes: () => {} };
