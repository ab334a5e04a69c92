export const attendanceTable = { routes: () => {} };
