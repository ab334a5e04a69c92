export const notifications = { routes: () => {} };
