export const getAttendance = (api, teamId, month) =>
  api.get(`/teams/${teamId}/attendance`, { month });

export const getAttendanceCsv = (api, teamId, { month, language }) =>
  api.get(`/teams/${teamId}/attendance.csv`, { month, language });
