import { canEditEvents } from '@takkyu/core/schedule/events.js';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import EventExpenseCard from '../../fees/components/EventExpenseCard';
import AttendanceSection from '../components/AttendanceSection';
import DetailPlaceholder from '../components/DetailPlaceholder';
import EventSummaryCard from '../components/EventSummaryCard';
import RecordMatchButton from '../components/RecordMatchButton';
import RefusedAnswerNotice from '../components/RefusedAnswerNotice';
import { useEventOrCachedRow } from '../queries';
import { useScheduleLabels } from '../useScheduleLabels';

const EventDetailScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { getCalendarName } = useScheduleLabels();
  const query = useEventOrCachedRow(eventId);
  const event = query.data;

  return (
    <Screen>
      <Header
        title={event?.title ?? t('schedule.event')}
        subtitle={event && getCalendarName({ teamId: event.teamId, name: event.calendarName })}
      >
        {event && canEditEvents(event) && (
          <IconButton
            icon="pencil"
            label={t('schedule.editor.editTitle')}
            onPress={() => navigation.navigate('EventEditor', { eventId })}
          />
        )}
      </Header>
      <RefusedAnswerNotice eventId={eventId} />
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query}>
          {() => (
            <>
              <EventSummaryCard event={event} />
              {event.attendanceEnabled && <AttendanceSection event={event} />}
              <RecordMatchButton event={event} />
              {event.roster ? (
                <EventExpenseCard event={event} />
              ) : (
                <DetailPlaceholder query={query} />
              )}
            </>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default EventDetailScreen;
