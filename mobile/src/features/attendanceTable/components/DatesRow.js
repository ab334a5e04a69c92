import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { useToday } from '../../../utils/useClock';
import CellLabel from '../../schedule/calendar/CellLabel';
import DayNumber from '../../schedule/calendar/DayNumber';
import TableRow from './TableRow';

const CellText = (props) => (
  <AppText variant="cell" color="secondary" centered numberOfLines={1} {...props} />
);

const DatesRow = ({ events, layout, memberCount }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const navigation = useNavigation();
  const today = useToday();

  const renderCell = ({ id, day, time, title, label }) => (
    <Touchable
      aria-label={label}
      style={styles.cell}
      onPress={() => navigation.navigate('EventDetail', { eventId: id })}
    >
      <CellText>{formatDay(day, 'weekday')}</CellText>
      <DayNumber day={day} isToday={day === today} />
      <CellText>{time}</CellText>
      <CellLabel text={title} centered />
    </Touchable>
  );

  return (
    <TableRow isHeading events={events} layout={layout} renderCell={renderCell}>
      <AppText variant="label" scaling="compact">
        {t('teams.memberCount', { count: memberCount })}
      </AppText>
      <AppText variant="caption" color="secondary" scaling="compact">
        {t('attendanceTable.rateHeading')}
      </AppText>
    </TableRow>
  );
};

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 2, paddingVertical: spacing.xs },
});

export default DatesRow;
