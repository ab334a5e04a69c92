import { startAttendanceCache } from './offlineCache';
import AttendanceTableScreen from './screens/AttendanceTableScreen';

export const attendanceTable = {
  screens: { AttendanceTable: AttendanceTableScreen },
  startService: startAttendanceCache,
};
