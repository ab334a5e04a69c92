import { addDays, MINUTE_MS, toLocalDate } from '../common/dates.js';

// More than a phone can schedule, since declined events are dropped on the phone.
export const MAX_PLANNED_EVENTS = 100;
export const ALL_DAY_REMINDER_TIME = '19:00';

const getReminderTime = ({ allDay, start }, leadMinutes) =>
  allDay
    ? toLocalDate(addDays(start, -1), ALL_DAY_REMINDER_TIME).getTime()
    : Date.parse(start) - leadMinutes * MINUTE_MS;

/**
 * Returns the notices to schedule for the response of GET /me/reminders, each with `at` in epoch
 * milliseconds. `pendingAnswers` maps an event id to the user's answer in the outbox.
 */
export const planReminders = ({ events, unpaid }, settings, pendingAnswers) => {
  if (!settings.pushEnabled) return [];
  const eventReminders = events
    .filter(({ eventId, myAnswer }) => (pendingAnswers[eventId] ?? myAnswer) !== 'no')
    .map((event) => ({
      key: `eventReminder/${event.eventId}`,
      kind: 'eventReminder',
      data: event,
      at: getReminderTime(event, settings.eventLeadMinutes),
    }));
  if (!unpaid || !settings.unpaidReminder) return eventReminders;
  return [...eventReminders, { ...unpaid, at: Date.parse(unpaid.at) }];
};
