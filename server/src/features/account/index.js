export const account = { routes: () => {} };
