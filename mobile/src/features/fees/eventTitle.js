/** The title of an expense's event, with a prefix if the event is cancelled. */
export const formatEventTitle = (t, { eventTitle: title, eventCancelled }) =>
  eventCancelled ? t('schedule.cancellation.titlePrefix', { title }) : title;
