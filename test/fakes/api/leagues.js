export const leaguesRoutes = {};
