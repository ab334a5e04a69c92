import { canEditEvents } from '@takkyu/core/schedule/events.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useNewId } from '../../../utils/ids';
import { useToday } from '../../../utils/useClock';
import EventForm from '../components/EventForm';
import { getNewEventValues, toFormValues } from '../eventForm';
import { useCalendars, useCreateEvent, useEvent } from '../queries';
import { calendarShown } from '../scheduleSlice';
import { useEventActions } from '../useEventActions';

const UnloadedEditor = ({ title, query }) => (
  <Screen>
    <Header title={title} />
    <ScrollBody>
      <QueryState query={query}>{() => null}</QueryState>
    </ScrollBody>
  </Screen>
);

const NewEventEditor = ({ navigation, day }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const id = useNewId();
  const today = useToday();
  const [now] = useState(Date.now);
  const query = useCalendars();
  const createEvent = useCreateEvent();
  const title = t('schedule.editor.newTitle');
  if (!query.data) return <UnloadedEditor title={title} query={query} />;

  const revealEvent = (event) => {
    dispatch(calendarShown(event.calendarId));
    navigation.popTo('Tabs', { screen: 'Schedule', params: { day: getEventDays(event).firstDay } });
  };

  const calendars = query.data.filter(canEditEvents);
  return (
    <EventForm
      title={title}
      calendars={calendars}
      defaultValues={getNewEventValues({ id, calendarId: calendars[0].id, day: day ?? today, now })}
      onSubmit={createEvent.mutateAsync}
      onSuccess={revealEvent}
    />
  );
};

const ExistingEventEditor = ({ navigation, eventId }) => {
  const { t } = useTranslation();
  const query = useEvent(eventId);
  // The first loaded copy is kept: a refetch must neither hide a conflict nor unmount the form.
  const [event, setEvent] = useState(query.data);
  if (!event && query.data) setEvent(query.data);
  const { saveEvent, deleteEvent } = useEventActions(event);
  const title = t('schedule.editor.editTitle');
  if (!event) return <UnloadedEditor title={title} query={query} />;

  return (
    <EventForm
      title={title}
      calendars={[{ id: event.calendarId, teamId: event.teamId, name: event.calendarName }]}
      defaultValues={toFormValues(event)}
      onSubmit={saveEvent}
      onSuccess={() => navigation.goBack()}
      onDelete={deleteEvent}
      onDeleted={() => navigation.popToTop()}
    />
  );
};

/** Edits the event `route.params.eventId`, or creates one on `route.params.day` without it. */
const EventEditorScreen = ({ navigation, route: { params } }) =>
  params?.eventId ? (
    <ExistingEventEditor navigation={navigation} eventId={params.eventId} />
  ) : (
    <NewEventEditor navigation={navigation} day={params?.day} />
  );

export default EventEditorScreen;
