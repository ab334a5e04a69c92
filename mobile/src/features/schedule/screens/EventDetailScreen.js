import { canEditEvents } from '@takkyu/core/schedule/events.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useDevice } from '../../../services/context';
import EventExpenseCard from '../../fees/components/EventExpenseCard';
import AttendanceSection from '../components/AttendanceSection';
import DetailPlaceholder from '../components/DetailPlaceholder';
import EventSummaryCard from '../components/EventSummaryCard';
import OrganiserActions from '../components/OrganiserActions';
import RecordMatchButton from '../components/RecordMatchButton';
import RefusedAnswerNotice from '../components/RefusedAnswerNotice';
import { useEventOrCachedRow } from '../queries';
import { useScheduleLabels } from '../useScheduleLabels';
import { useShareText } from '../useShareText';

const EventDetailScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { getCalendarName } = useScheduleLabels();
  const { formatEventText } = useShareText();
  const { shareText } = useDevice();
  const { showError } = useFeedback();
  const query = useEventOrCachedRow(eventId);
  const event = query.data;

  return (
    <Screen>
      <Header
        title={event?.title ?? t('schedule.event')}
        subtitle={event && getCalendarName({ teamId: event.teamId, name: event.calendarName })}
      >
        {event && (
          <IconButton
            icon="share-variant"
            label={t('schedule.share.event')}
            onPress={() => shareText(formatEventText(event)).catch(showError)}
          />
        )}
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
              {!event.cancelledAt && <RecordMatchButton event={event} />}
              {event.teamId && !event.cancelledAt && (
                <Button
                  variant="secondary"
                  icon="table-large"
                  label={t('schedule.league')}
                  onPress={() => navigation.navigate('Leagues', { teamId: event.teamId, eventId })}
                />
              )}
              {event.roster ? (
                <EventExpenseCard event={event} />
              ) : (
                <DetailPlaceholder query={query} />
              )}
              {event.roster && canEditEvents(event) && <OrganiserActions event={event} />}
            </>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default EventDetailScreen;
