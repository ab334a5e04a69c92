export const fees = { routes: () => {} };
