import { eventFormSchema } from '@takkyu/core/schedule/schemas.js';
import { useTranslation } from 'react-i18next';
import DeleteButton from '../../../components/form/DeleteButton';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import { useFormValues } from '../../../components/form/useFormValues';
import Header from '../../../components/Header';
import ToggleRow from '../../../components/ToggleRow';
import {
  getSuggestedValues,
  listSelectedDays,
  moveStart,
  moveToDay,
  toEventInput,
} from '../eventForm';
import { useScheduleLabels } from '../useScheduleLabels';
import { useSuggestions } from '../useSuggestions';
import CalendarInput from './CalendarInput';
import DatesInput from './DatesInput';
import DayAndTimeInput from './DayAndTimeInput';
import SuggestionChips from './SuggestionChips';
import TeamEventFields from './TeamEventFields';

/**
 * `calendars` are those to choose from, and `children` go above the fields. `onDelete` and
 * `onDeleted` are those of DeleteButton, and are absent for a new event.
 */
const EventForm = ({
  title,
  calendars,
  defaultValues,
  onSubmit,
  onSuccess,
  onDelete,
  onDeleted,
  children,
}) => {
  const { t } = useTranslation();
  const { getCalendarName } = useScheduleLabels();
  const isTeamCalendar = (calendarId) =>
    calendars.some(({ id, teamId }) => id === calendarId && teamId);
  const form = useAppForm({
    schema: eventFormSchema,
    defaultValues,
    toInput: (fields) => toEventInput(fields, isTeamCalendar(fields.calendarId)),
    onSubmit,
    onSuccess,
  });
  const [values, changeValues] = useFormValues(form);
  const { calendarId, allDay, isPractice } = values;
  const hasCalendarChoice = calendars.some(({ id }) => id !== calendarId);
  const isNew = !onDelete;
  const days = listSelectedDays(values);
  const suggestions = useSuggestions(calendarId);

  const changeDays = ([firstDay, ...laterDays]) =>
    changeValues({ ...moveToDay(values, firstDay), otherDays: laterDays });

  return (
    <FormScreen
      form={form}
      header={
        <Header title={title} subtitle={!hasCalendarChoice && getCalendarName(calendars[0])} />
      }
      submitLabel={days.length > 1 ? t('schedule.series.save', { total: days.length }) : undefined}
    >
      {children}
      {hasCalendarChoice && (
        <Field
          form={form}
          name="calendarId"
          as={CalendarInput}
          calendars={calendars}
          hint={t(
            isTeamCalendar(calendarId)
              ? 'schedule.editor.teamHint'
              : 'schedule.editor.personalHint',
          )}
        />
      )}
      <Field form={form} name="title" label={t('schedule.editor.title')} />
      {isNew && (
        <SuggestionChips
          suggestions={suggestions.titles}
          onSelect={(event) => changeValues(getSuggestedValues(values, event))}
        />
      )}
      <Field form={form} name="allDay" as={ToggleRow} label={t('schedule.allDay')} />
      <Field
        form={form}
        name="start"
        as={DayAndTimeInput}
        labelsKey="schedule.editor.start"
        hasTime={!allDay}
        onChange={(newStart) => changeValues(moveStart(values, newStart))}
      />
      <Field
        form={form}
        name="end"
        as={DayAndTimeInput}
        labelsKey="schedule.editor.end"
        hasTime={!allDay}
      />
      {isNew && <DatesInput calendarId={calendarId} value={days} onChange={changeDays} />}
      <Field form={form} name="place" label={t('schedule.editor.place')} />
      {isNew && (
        <SuggestionChips
          suggestions={suggestions.places}
          onSelect={({ place }) => changeValues({ place })}
        />
      )}
      {isTeamCalendar(calendarId) && <TeamEventFields form={form} />}
      {!allDay && (
        <Field
          form={form}
          name="isPractice"
          as={ToggleRow}
          label={t('schedule.editor.practice')}
          hint={t(
            isTeamCalendar(calendarId)
              ? 'schedule.editor.teamPracticeHint'
              : 'schedule.editor.practiceHint',
          )}
          value={isPractice ?? isTeamCalendar(calendarId)}
        />
      )}
      <Field form={form} name="note" label={t('schedule.editor.note')} multiline />
      {onDelete && (
        <DeleteButton
          form={form}
          label={t('schedule.delete.action')}
          onDelete={onDelete}
          onDeleted={onDeleted}
        />
      )}
    </FormScreen>
  );
};

export default EventForm;
