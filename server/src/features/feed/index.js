export const feed = { routes: () => {} };
