export const announcementsRoutes = {};
