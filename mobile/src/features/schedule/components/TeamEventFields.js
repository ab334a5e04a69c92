import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Field from '../../../components/form/Field';
import ToggleRow from '../../../components/ToggleRow';
import AmountInput from '../../fees/components/AmountInput';
import { getDefaultDeadline } from '../eventForm';
import DayAndTimeInput from './DayAndTimeInput';

/** `value` is null while there is no deadline. */
const DeadlineInput = ({ getEventValues, error, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <ToggleRow
        label={t('schedule.editor.deadline.label')}
        hint={!value && t('schedule.editor.deadline.hint')}
        value={Boolean(value)}
        onChange={(isOn) =>
          onChange(isOn ? getDefaultDeadline(getEventValues(), Date.now()) : null)
        }
      />
      {value && (
        <DayAndTimeInput
          labelsKey="schedule.editor.deadline"
          hideLabel
          error={error}
          value={value}
          onChange={onChange}
        />
      )}
    </>
  );
};

const TeamEventFields = ({ form }) => {
  const { t } = useTranslation();
  const [attendanceEnabled, hasExpense] = useWatch({
    control: form.control,
    name: ['attendanceEnabled', 'hasExpense'],
  });

  const switchExpense = (isOn) => {
    if (isOn && !form.getValues('expense.label'))
      form.setValue('expense.label', t('schedule.editor.defaultExpenseLabel'));
    form.setValue('hasExpense', isOn, { shouldDirty: true });
    form.clearErrors('expense');
  };

  return (
    <>
      <Card>
        <Field
          form={form}
          name="attendanceEnabled"
          as={ToggleRow}
          label={t('schedule.editor.attendance')}
          hint={t('schedule.editor.attendanceHint')}
        />
        {attendanceEnabled && (
          <Field
            form={form}
            name="responseDeadline"
            as={DeadlineInput}
            getEventValues={form.getValues}
          />
        )}
      </Card>
      <Card>
        <Field
          form={form}
          name="hasExpense"
          as={ToggleRow}
          label={t('schedule.editor.expense')}
          hint={t('schedule.editor.expenseHint')}
          onChange={switchExpense}
        />
        {hasExpense && (
          <>
            <Field form={form} name="expense.label" label={t('fees.label')} />
            <Field form={form} name="expense.amount" as={AmountInput} />
          </>
        )}
      </Card>
    </>
  );
};

export default TeamEventFields;
