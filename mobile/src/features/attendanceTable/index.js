export const attendanceTable = {};
