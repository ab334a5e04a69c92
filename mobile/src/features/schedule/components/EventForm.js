import { eventFormSchema } from '@takkyu/core/schedule/schemas.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import ToggleRow from '../../../components/ToggleRow';
import { moveStart, toEventInput } from '../eventForm';
import { useScheduleLabels } from '../useScheduleLabels';
import CalendarInput from './CalendarInput';
import DayAndTimeInput from './DayAndTimeInput';
import TeamEventFields from './TeamEventFields';

/** `calendars` are those to choose from. `onDelete`, optional, resolves to true once deleted. */
const EventForm = ({
  title,
  calendars,
  defaultValues,
  onSubmit,
  onSuccess,
  onDelete,
  onDeleted,
}) => {
  const { t } = useTranslation();
  const { getCalendarName } = useScheduleLabels();
  const isTeamCalendar = (calendarId) =>
    calendars.some(({ id, teamId }) => id === calendarId && teamId);
  const form = useAppForm({
    schema: eventFormSchema,
    defaultValues,
    toInput: (values) => toEventInput(values, isTeamCalendar(values.calendarId)),
    onSubmit,
    onSuccess,
  });
  const [calendarId, allDay, isPractice] = useWatch({
    control: form.control,
    name: ['calendarId', 'allDay', 'isPractice'],
  });
  const hasCalendarChoice = calendars.some(({ id }) => id !== calendarId);

  const changeStart = (start) => {
    const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
    for (const [name, value] of Object.entries(moveStart(form.getValues(), start))) {
      form.setValue(name, value, options);
    }
  };

  const deleteEvent = async () => {
    if (!(await onDelete())) return;
    form.markFinished();
    onDeleted();
  };

  return (
    <FormScreen
      form={form}
      header={
        <Header title={title} subtitle={!hasCalendarChoice && getCalendarName(calendars[0])} />
      }
    >
      {hasCalendarChoice && (
        <Field
          form={form}
          name="calendarId"
          as={CalendarInput}
          calendars={calendars}
          hint={!isTeamCalendar(calendarId) && t('schedule.editor.personalHint')}
        />
      )}
      <Field form={form} name="title" label={t('schedule.editor.title')} />
      <Field form={form} name="allDay" as={ToggleRow} label={t('schedule.allDay')} />
      <Field
        form={form}
        name="start"
        as={DayAndTimeInput}
        labelsKey="schedule.editor.start"
        hasTime={!allDay}
        onChange={changeStart}
      />
      <Field
        form={form}
        name="end"
        as={DayAndTimeInput}
        labelsKey="schedule.editor.end"
        hasTime={!allDay}
      />
      <Field form={form} name="place" label={t('schedule.editor.place')} />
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
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={t('schedule.delete.action')}
          onPress={deleteEvent}
        />
      )}
    </FormScreen>
  );
};

export default EventForm;
