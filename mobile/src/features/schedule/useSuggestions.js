import { toLocalTime } from '@takkyu/core/common/dates.js';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listCachedRows } from './eventCache';

const MAX_SUGGESTION_COUNT = 5;

/** Returns `{label, event}` for the first event with each distinct, non-empty label. */
const listSuggestions = (events, getLabel) => {
  const eventsByLabel = new Map();
  for (const event of events) {
    const label = getLabel(event);
    if (label && !eventsByLabel.has(label)) eventsByLabel.set(label, event);
  }
  return Array.from(eventsByLabel, ([label, event]) => ({ label, event })).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
};

const getTitleLabel = ({ title, allDay, start }) =>
  allDay ? title : `${title} ${toLocalTime(start)}`;

/** Suggestions from the calendar's cached events, most recently saved first. They cost no request. */
export const useSuggestions = (calendarId) => {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const events = listCachedRows(queryClient)
      .filter((event) => event.calendarId === calendarId)
      .sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
    return {
      titles: listSuggestions(events, getTitleLabel),
      places: listSuggestions(events, ({ place }) => place),
    };
  }, [calendarId, queryClient]);
};
