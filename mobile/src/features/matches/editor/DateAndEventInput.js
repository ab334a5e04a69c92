import { groupEventsByDay } from '@takkyu/core/schedule/layout.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import EqualColumns from '../../../components/EqualColumns';
import ErrorText from '../../../components/ErrorText';
import DateTimeInput from '../../../components/form/DateTimeInput';
import SelectInput from '../../../components/form/SelectInput';
import { useToday } from '../../../utils/useClock';
import { useMonthEvents } from '../../schedule/queries';
import { useScheduleLabels } from '../../schedule/useScheduleLabels';

/** Returns the latest of one day's `events` that has started by `now`, or else the first. */
const findDefaultEvent = (events, now) =>
  events.findLast(({ start }) => Date.parse(start) <= now) ?? events[0];

/** Until the user selects an event, it follows the date and the team. */
const DateAndEventInput = ({ form, values, onChange }) => {
  const { t } = useTranslation();
  const { formatEventTime } = useScheduleLabels();
  const { setValue } = form;
  const { errors } = form.formState;
  const { teamId, date, eventId, eventTitle, isEventAutomatic } = values;
  const [now] = useState(Date.now);
  const today = useToday();
  const monthEvents = useMonthEvents(date).data ?? [];
  const [{ events }] = groupEventsByDay(
    monthEvents.filter((event) => event.teamId === teamId && !event.cancelledAt),
    [date],
  );
  const defaultEvent = findDefaultEvent(events, now);

  useEffect(() => {
    if (!isEventAutomatic) return;
    setValue('eventId', defaultEvent?.id ?? null);
    setValue('eventTitle', defaultEvent?.title ?? null);
  }, [isEventAutomatic, defaultEvent, setValue]);

  const options = [
    { value: null, label: t('matches.editor.noEvent') },
    ...events.map((event) => ({
      value: event.id,
      label: event.title,
      hint: formatEventTime(event),
    })),
  ];
  // The linked event may have moved to another day, or its month may not be cached.
  if (!options.some(({ value }) => value === eventId))
    options.push({ value: eventId, label: eventTitle });

  const selectEvent = (selectedId) => {
    const { label } = options.find(({ value }) => value === selectedId);
    onChange({ isEventAutomatic: false, eventId: selectedId, eventTitle: selectedId && label });
  };

  return (
    <Column gap="xs">
      <ErrorText message={(errors.date ?? errors.eventId)?.message} />
      <EqualColumns>
        <DateTimeInput
          label={t('matches.editor.date')}
          value={date}
          onChange={(day) =>
            onChange({ date: day, isEventAutomatic: isEventAutomatic || day !== date })
          }
        />
        <SelectInput
          label={t('schedule.event')}
          options={options}
          value={eventId}
          onChange={selectEvent}
        />
      </EqualColumns>
      {date > today && (
        <AppText variant="detail" color="accentText">
          {t('matches.editor.futureDate')}
        </AppText>
      )}
    </Column>
  );
};

export default DateAndEventInput;
