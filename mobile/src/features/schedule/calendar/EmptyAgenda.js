import { useNavigation } from '@react-navigation/native';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import { useFormat } from '../../../i18n/useFormat';
import AddTeamButtons from '../../teams/components/AddTeamButtons';
import { useCalendars } from '../queries';
import { allCalendarsShown } from '../scheduleSlice';

/** The next steps when `days` show no events. `unfilteredEvents` include the hidden calendars'. */
const EmptyAgenda = ({ days, unfilteredEvents }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const hasNoTeam = useCalendars().data?.every(({ teamId }) => !teamId);

  if (listAgendaRows(unfilteredEvents, days).length > 0) {
    return (
      <Column gap="md">
        <AppText color="secondary" centered>
          {t('calendar.empty.hidden')}
        </AppText>
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('calendar.empty.showAll')}
          onPress={() => dispatch(allCalendarsShown())}
        />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      <AppText role="heading" variant="heading" centered>
        {t('calendar.empty.title')}
      </AppText>
      <AppText variant="detail" color="secondary" centered>
        {hasNoTeam
          ? t('calendar.empty.noTeam')
          : t('calendar.empty.message', { from: formatDay(days[0]), to: formatDay(days.at(-1)) })}
      </AppText>
      <Button
        icon="calendar-plus"
        label={t('calendar.addEvent')}
        onPress={() => navigation.navigate('EventEditor', { day: days[0] })}
      />
      {hasNoTeam && <AddTeamButtons />}
    </Column>
  );
};

export default EmptyAgenda;
