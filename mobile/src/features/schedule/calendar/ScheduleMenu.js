import { useNavigation } from '@react-navigation/native';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import { useFeedback } from '../../../components/FeedbackProvider';
import ScrollBody from '../../../components/ScrollBody';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { useDevice } from '../../../services/context';
import { useCalendars } from '../queries';
import { useScheduleLabels } from '../useScheduleLabels';
import { useShareText } from '../useShareText';
import { listMonthDays } from './periods';

/** Actions for the month of `day`. Each calendar is shared alone, so no other leaks into a chat. */
const ScheduleMenu = ({ day, events, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareText } = useDevice();
  const { showError } = useFeedback();
  const { formatDay } = useFormat();
  const { getCalendarName } = useScheduleLabels();
  const { formatMonthText } = useShareText();
  const calendars = useCalendars().data ?? [];
  const month = getMonthStart(day);
  const monthEvents = listAgendaRows(events, listMonthDays(month)).map(({ event }) => event);

  const openScreen = (name, params) => {
    onClose();
    navigation.navigate(name, params);
  };

  // iOS presents the share sheet from this modal, and would dismiss both if the modal closed first.
  const shareMonth = (text) => shareText(text).finally(onClose).catch(showError);

  const renderShareRow = (calendar) => {
    const calendarEvents = monthEvents.filter(({ calendarId }) => calendarId === calendar.id);
    if (calendarEvents.length === 0) return null;
    return (
      <SettingsRow
        key={calendar.id}
        icon="share-variant"
        title={t('calendar.menu.share', { month: formatDay(month, 'yearMonth') })}
        subtitle={getCalendarName(calendar)}
        onPress={() => shareMonth(formatMonthText(calendar.name, month, calendarEvents))}
      />
    );
  };

  return (
    <Sheet title={t('calendar.menu.title')} onClose={onClose}>
      <ScrollBody>
        <Column>
          {calendars.some(({ teamId }) => teamId) && (
            <SettingsRow
              icon="table-account"
              title={t('calendar.menu.table')}
              subtitle={t('calendar.menu.tableHint')}
              onPress={() => openScreen('AttendanceTable', { month })}
            />
          )}
          {calendars.map(renderShareRow)}
          <SettingsRow
            icon="calendar-sync"
            title={t('calendar.menu.feed')}
            subtitle={t('calendar.menu.feedHint')}
            onPress={() => openScreen('CalendarFeed')}
          />
        </Column>
      </ScrollBody>
    </Sheet>
  );
};

export default ScheduleMenu;
