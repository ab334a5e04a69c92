import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import ScrollBody from '../../../components/ScrollBody';
import { useAttendance } from '../queries';
import AttendanceGrid from './AttendanceGrid';

const MonthAttendance = ({ team, month }) => {
  const { t } = useTranslation();
  const attendanceQuery = useAttendance(team.id, month);
  const { data: attendance, refetch } = attendanceQuery;

  if (attendance?.events.length > 0) {
    return (
      <AttendanceGrid attendance={attendance} canEdit={isAdmin(team.role)} onRefresh={refetch} />
    );
  }
  return (
    <ScrollBody onRefresh={refetch}>
      <QueryState query={attendanceQuery}>
        {() => (
          <EmptyState
            icon="table-large"
            title={t('attendanceTable.empty.title')}
            message={t('attendanceTable.empty.message')}
          />
        )}
      </QueryState>
    </ScrollBody>
  );
};

export default MonthAttendance;
