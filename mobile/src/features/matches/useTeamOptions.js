import { useCalendars } from '../schedule/queries';
import { useScheduleLabels } from '../schedule/useScheduleLabels';

/**
 * "Personal", with the value null, then the user's teams. They come from the calendars, which load
 * at launch and are therefore available offline.
 */
export const useTeamOptions = () => {
  const { getCalendarName } = useScheduleLabels();
  const calendars = useCalendars().data ?? [];
  return calendars.map((calendar) => ({
    value: calendar.teamId,
    label: getCalendarName(calendar),
    dotColor: calendar.color,
  }));
};

export const useTeamName = (teamId) =>
  useTeamOptions().find(({ value }) => value === teamId)?.label;
