import { useNavigation } from '@react-navigation/native';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import { useFeedback } from '../../../components/FeedbackProvider';
import ColorInput from '../../../components/form/ColorInput';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import Sheet from '../../../components/Sheet';
import SheetFooter from '../../../components/SheetFooter';
import { useFormat } from '../../../i18n/useFormat';
import { useDevice } from '../../../services/context';
import { useCalendars, useUpdateCalendar } from '../queries';
import { useScheduleLabels } from '../useScheduleLabels';
import { useShareText } from '../useShareText';
import { listMonthDays } from './periods';

/** Actions for the month of `day`. Each calendar is shared alone, so no other leaks into a chat. */
const ScheduleMenu = ({ day, events, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { shareText } = useDevice();
  const { showError } = useFeedback();
  const { formatDay, formatError } = useFormat();
  const { getCalendarName } = useScheduleLabels();
  const { formatMonthText } = useShareText();
  const colorMutation = useUpdateCalendar();
  const calendars = useCalendars().data ?? [];
  const personalCalendar = calendars.find(({ teamId }) => !teamId);
  const month = getMonthStart(day);
  const monthEvents = listAgendaRows(events, listMonthDays(month)).map(({ event }) => event);
  const listCalendarEvents = (id) => monthEvents.filter(({ calendarId }) => calendarId === id);
  const sharableCalendars = calendars.filter(({ id }) => listCalendarEvents(id).length > 0);

  const openScreen = (name, params) => {
    onClose();
    navigation.navigate(name, params);
  };

  // iOS presents the share sheet from this modal, and would dismiss both if the modal closed first.
  const shareMonth = ({ id, name }) =>
    shareText(formatMonthText(name, month, listCalendarEvents(id)))
      .finally(onClose)
      .catch(showError);

  const savePersonalColor = (color) =>
    colorMutation.mutate({ id: personalCalendar.id, color }, { onSuccess: onClose });

  return (
    <Sheet title={t('calendar.menu.title')} onClose={onClose}>
      <ScrollBody>
        <Column>
          {calendars.some(({ teamId }) => teamId) && (
            <SettingsRow
              icon="table-account"
              title={t('attendanceTable.title')}
              subtitle={t('attendanceTable.hint')}
              onPress={() => openScreen('AttendanceTable', { month })}
            />
          )}
          <SettingsRow
            icon="calendar-sync"
            title={t('feed.title')}
            subtitle={t('feed.hint')}
            onPress={() => openScreen('CalendarFeed')}
          />
        </Column>
        {sharableCalendars.length > 0 && (
          <Column>
            <SectionLabel>
              {t('calendar.menu.share', { month: formatDay(month, 'yearMonth') })}
            </SectionLabel>
            {sharableCalendars.map((calendar) => (
              <SettingsRow
                key={calendar.id}
                icon="share-variant"
                title={getCalendarName(calendar)}
                accessibilityHint={t('schedule.share.event')}
                onPress={() => shareMonth(calendar)}
              />
            ))}
          </Column>
        )}
        {personalCalendar && (
          <ColorInput
            label={t('calendar.personalColor')}
            hint={t('calendar.personalColorHint')}
            value={colorMutation.isPending ? colorMutation.variables.color : personalCalendar.color}
            onChange={savePersonalColor}
          />
        )}
      </ScrollBody>
      {colorMutation.error && (
        <SheetFooter>
          <ErrorText message={formatError(colorMutation.error)} scaling="compact" />
        </SheetFooter>
      )}
    </Sheet>
  );
};

export default ScheduleMenu;
