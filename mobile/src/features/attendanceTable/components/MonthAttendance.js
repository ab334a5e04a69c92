import { useNavigation } from '@react-navigation/native';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import QueryState from '../../../components/QueryState';
import ScrollBody from '../../../components/ScrollBody';
import { useToday } from '../../../utils/useClock';
import { useAttendance } from '../queries';
import AttendanceGrid from './AttendanceGrid';

const MonthAttendance = ({ team, month }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const attendanceQuery = useAttendance(team.id, month);
  const { data: attendance, refetch } = attendanceQuery;

  const addEvent = () =>
    navigation.navigate('EventEditor', {
      calendarId: team.calendarId,
      day: month === getMonthStart(today) ? today : month,
    });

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
          >
            {isAdmin(team.role) && (
              <Button icon="calendar-plus" label={t('calendar.addEvent')} onPress={addEvent} />
            )}
          </EmptyState>
        )}
      </QueryState>
    </ScrollBody>
  );
};

export default MonthAttendance;
