export const announcements = { routes: () => {} };
