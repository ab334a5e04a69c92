import { groupEventsByDay } from '@takkyu/core/schedule/layout.js';

/**
 * Returns each cell's data by day. The calendar re-renders a cell when its marking differs in
 * value, so a marking leaves out the fields that an answer changes.
 */
export const buildMarkings = ({ events, days, today, selectedDay, checkedDays, height }) =>
  Object.fromEntries(
    groupEventsByDay(events, days).map(({ day, events: dayEvents }) => [
      day,
      {
        day,
        height,
        isToday: day === today,
        isSelected: day === selectedDay,
        isChecked: checkedDays?.includes(day),
        events: dayEvents.map(({ id, title, calendarColor, cancelledAt }) => ({
          id,
          title,
          calendarColor,
          cancelledAt,
        })),
      },
    ]),
  );
