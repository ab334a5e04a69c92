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
import SeriesScopeInput from '../components/SeriesScopeInput';
import { getDuplicateValues, getNewEventValues, toFormValues } from '../eventForm';
import { useCalendars, useCreateEvent, useEvent } from '../queries';
import { calendarShown } from '../scheduleSlice';
import { useEventDeletion } from '../useEventDeletion';
import { useSaveEvent } from '../useSaveEvent';

const UnloadedEditor = ({ title, query }) => (
  <Screen>
    <Header title={title} />
    <ScrollBody>
      <QueryState query={query}>{() => null}</QueryState>
    </ScrollBody>
  </Screen>
);

const NewEventEditor = ({ navigation, day, calendarId, sourceEventId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const id = useNewId();
  const today = useToday();
  const [now] = useState(Date.now);
  const query = useCalendars();
  const { data: sourceEvent } = useEvent(sourceEventId);
  const createEvent = useCreateEvent();
  const title = t('schedule.editor.newTitle');
  if (!query.data) return <UnloadedEditor title={title} query={query} />;

  const revealEvent = (event) => {
    dispatch(calendarShown(event.calendarId));
    navigation.popTo('Tabs', { screen: 'Schedule', params: { day: getEventDays(event).firstDay } });
  };

  const calendars = query.data.filter(canEditEvents);
  const defaultValues = sourceEvent
    ? getDuplicateValues(sourceEvent, { id, today })
    : getNewEventValues({
        id,
        calendarId: calendarId ?? calendars[0].id,
        day: day ?? today,
        now,
        hasTeam: query.data.some(({ teamId }) => teamId),
      });
  return (
    <EventForm
      title={title}
      calendars={calendars}
      defaultValues={defaultValues}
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
  const [andLater, setAndLater] = useState(false);
  const saveEvent = useSaveEvent(event, andLater);
  const deleteEvent = useEventDeletion(event, andLater);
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
    >
      {event.laterCount > 0 && (
        <SeriesScopeInput laterCount={event.laterCount} value={andLater} onChange={setAndLater} />
      )}
    </EventForm>
  );
};

/**
 * Edits `params.eventId`. Without it, creates a copy of `sourceEventId`, or an event with the
 * optional `day` and `calendarId`.
 */
const EventEditorScreen = ({ navigation, route: { params } }) =>
  params?.eventId ? (
    <ExistingEventEditor navigation={navigation} eventId={params.eventId} />
  ) : (
    <NewEventEditor
      navigation={navigation}
      day={params?.day}
      calendarId={params?.calendarId}
      sourceEventId={params?.sourceEventId}
    />
  );

export default EventEditorScreen;
