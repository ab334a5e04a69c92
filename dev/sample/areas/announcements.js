export const planAnnouncements = () => {};
