import { canEditEvents } from '@takkyu/core/schedule/events.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import Footer from '../../../components/Footer';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useDevice } from '../../../services/context';
import EventSections from '../components/EventSections';
import RefusedAnswerNotice from '../components/RefusedAnswerNotice';
import { useEventOrCachedRow } from '../queries';
import { useMatchRecording } from '../useMatchRecording';
import { useScheduleLabels } from '../useScheduleLabels';
import { useShareText } from '../useShareText';

const EventDetailScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const { t } = useTranslation();
  const { getCalendarName } = useScheduleLabels();
  const { formatEventText } = useShareText();
  const { shareText } = useDevice();
  const { showError } = useFeedback();
  const { isUpcoming, openMatchEditor } = useMatchRecording();
  const query = useEventOrCachedRow(eventId);
  const event = query.data;

  // Until its day, an event's main action is the answer, and this link is a row of EventSections.
  const footer = event && !event.cancelledAt && !isUpcoming(event) && (
    <Footer>
      <Button
        small
        variant="secondary"
        icon="table-tennis"
        label={t('schedule.recordMatch')}
        onPress={() => openMatchEditor(event)}
      />
    </Footer>
  );

  return (
    <Screen footer={footer}>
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
        <QueryState query={query}>{() => <EventSections event={event} query={query} />}</QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default EventDetailScreen;
