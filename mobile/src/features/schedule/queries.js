import { getMonthStart } from '@takkyu/core/common/dates.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as calendarsApi from '../../api/calendars';
import * as eventsApi from '../../api/events';
import { useApi, useIsOnline } from '../../services/context';
import { useApiMutation } from '../../services/useApiMutation';
import { getRequestRange } from './calendar/periods';
import {
  findCachedRow,
  getEventQueryKey,
  getMonthQueryKey,
  removeCachedRows,
  storeEvent,
  updateCachedRows,
} from './eventCache';

const CALENDARS_QUERY_KEY = ['calendars'];

const areCalendarsAffectedBy = ({ area, id }, calendars) =>
  area === 'teams' || (area === 'schedule' && calendars?.some((calendar) => calendar.id === id));

const isMonthAffectedBy = ({ area, id }, events) => {
  // Without `events`, the first response is still in flight and may predate the change.
  if (area === 'attendance') return !events || events.some((event) => event.id === id);
  return ['schedule', 'fees', 'teams'].includes(area);
};

export const getMonthQuery = (api, month) => ({
  queryKey: getMonthQueryKey(month),
  queryFn: () => eventsApi.listEvents(api, getRequestRange(month)),
  meta: { isAffectedBy: isMonthAffectedBy },
});

export const getEventQuery = (api, eventId) => ({
  queryKey: getEventQueryKey(eventId),
  queryFn: () => eventsApi.getEvent(api, eventId),
  meta: {
    isAffectedBy: ({ area, id }, event) =>
      ['teams', 'profile', 'fees'].includes(area) ||
      [eventId, event?.calendarId].includes(id) ||
      // A change to another event of the series can change laterCount.
      (area === 'schedule' && Boolean(event?.seriesId)),
  },
});

export const getCalendarsQuery = (api) => ({
  queryKey: CALENDARS_QUERY_KEY,
  queryFn: () => calendarsApi.listCalendars(api),
  meta: { isAffectedBy: areCalendarsAffectedBy },
});

export const useCalendars = () => useQuery(getCalendarsQuery(useApi()));

/** The events around the month of `day`. Once they load, both adjacent months are prefetched. */
export const useMonthEvents = (day) => {
  const api = useApi();
  const queryClient = useQueryClient();
  const month = getMonthStart(day);
  const query = useQuery(getMonthQuery(api, month));
  const shouldPrefetch = useIsOnline() && query.isSuccess;

  useEffect(() => {
    if (!shouldPrefetch) return;
    queryClient.prefetchQuery(getMonthQuery(api, getMonthStart(month, 1)));
    queryClient.prefetchQuery(getMonthQuery(api, getMonthStart(month, -1)));
  }, [api, queryClient, month, shouldPrefetch]);

  return query;
};

export const useEvent = (eventId) =>
  useQuery({ ...getEventQuery(useApi(), eventId), enabled: Boolean(eventId) });

/**
 * Like `useEvent`, with the list's row laid over the detail if the row is newer. Until the detail
 * has loaded once, `data` has no `roster` or `expense`.
 */
export const useEventOrCachedRow = (eventId) => {
  const { data, dataUpdatedAt, error, refetch } = useEvent(eventId);
  const cached = findCachedRow(useQueryClient(), eventId);
  const isRowNewer = cached?.dataUpdatedAt > dataUpdatedAt && error?.code !== 'notFound';
  return { data: isRowNewer ? { ...data, ...cached.row } : data, error, refetch };
};

const getScheduleChange = (_result, { id }) => ({ area: 'schedule', id });

const getAttendanceChange = ({ id }) => ({ area: 'attendance', id });

/** For a `request` that resolves to an event detail. */
const useEventMutation = (request, getChange = getScheduleChange) =>
  useApiMutation(request, { updateCache: storeEvent, getChange });

export const useCreateEvent = () => useEventMutation(eventsApi.createEvent);

export const useUpdateEvent = () => useEventMutation(eventsApi.updateEvent);

export const useCancelEvent = () => useEventMutation(eventsApi.cancelEvent);

export const useRestoreEvent = () => useEventMutation(eventsApi.restoreEvent);

export const useAddVisitor = () => useEventMutation(eventsApi.addVisitor, getAttendanceChange);

export const useRemoveVisitor = () =>
  useEventMutation(eventsApi.removeVisitor, getAttendanceChange);

export const useRequestReplies = () => useApiMutation(eventsApi.requestReplies);

export const useDeleteEvent = () =>
  useApiMutation(eventsApi.deleteEvent, {
    updateCache: (queryClient, _result, { id }) => removeCachedRows(queryClient, id),
    getChange: getScheduleChange,
  });

const storeCalendar = (queryClient, calendar) => {
  queryClient.setQueryData(CALENDARS_QUERY_KEY, (calendars) =>
    calendars.map((other) => (other.id === calendar.id ? calendar : other)),
  );
  updateCachedRows(
    queryClient,
    ({ calendarId }) => calendarId === calendar.id,
    (row) => ({ ...row, calendarColor: calendar.color }),
  );
};

export const useUpdateCalendar = () =>
  useApiMutation(calendarsApi.updateCalendar, {
    updateCache: storeCalendar,
    getChange: getScheduleChange,
  });
