import { useQuery } from '@tanstack/react-query';
import { getAttendance } from '../../api/attendanceTable';
import { useApi } from '../../services/context';

export const QUERY_NAME = 'attendanceTable';

export const hasEvent = (attendance, eventId) => attendance.events.some(({ id }) => id === eventId);

const isAffectedBy = ({ area, id }, attendance) => {
  // Without `attendance`, the first response is still in flight and may predate the change.
  if (area === 'attendance') return !attendance || hasEvent(attendance, id);
  return ['schedule', 'teams', 'profile'].includes(area);
};

export const useAttendance = (teamId, month) => {
  const api = useApi();
  return useQuery({
    queryKey: [QUERY_NAME, teamId, month],
    queryFn: () => getAttendance(api, teamId, month),
    meta: { isAffectedBy },
  });
};
