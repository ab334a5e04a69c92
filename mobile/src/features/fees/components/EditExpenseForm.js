import { useNavigation } from '@react-navigation/native';
import { expenseFormSchema } from '@takkyu/core/fees/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DateTimeInput from '../../../components/form/DateTimeInput';
import DeleteButton from '../../../components/form/DeleteButton';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import { useAppForm } from '../../../components/form/useAppForm';
import Header from '../../../components/Header';
import { pickChangedFields } from '../pickChangedFields';
import { useExpenseActions } from '../useExpenseActions';
import AmountInput from './AmountInput';
import KindInput from './KindInput';

// The editor and the Expense detail screen that opened it.
const EXPENSE_SCREEN_COUNT = 2;

const EditExpenseForm = ({ expense }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveChanges, recreateExpense, deleteExpense } = useExpenseActions(expense);
  // A refetch must not advance `updatedAt`, or a stale edit would go undetected.
  const [original] = useState(expense);
  const { teamId, eventId, label, amount, dueDate, kind } = original;

  const saveInput = async (input) => {
    try {
      return await saveChanges(pickChangedFields(input, original), original.updatedAt);
    } catch (error) {
      if (error.code !== 'notFound') throw error;
      return recreateExpense(input);
    }
  };

  const form = useAppForm({
    schema: expenseFormSchema,
    defaultValues: { teamId, eventId, label, amount: String(amount), dueDate, kind },
    onSubmit: saveInput,
    onSuccess: ({ id }) => navigation.popTo('ExpenseDetail', { expenseId: id }),
  });

  return (
    <FormScreen
      form={form}
      header={
        <Header title={t('fees.editor.edit')} subtitle={expense.eventTitle ?? expense.teamName} />
      }
    >
      <Field form={form} name="label" label={t('fees.label')} />
      <Field form={form} name="amount" as={AmountInput} hint={t('fees.editor.repriceHint')} />
      <Field
        form={form}
        name="dueDate"
        as={DateTimeInput}
        label={t('fees.dueDate')}
        hint={expense.dueDateFollowsEvent && t('fees.editor.followsEvent')}
      />
      <Field form={form} name="kind" as={KindInput} />
      <DeleteButton
        form={form}
        label={t('fees.delete.label')}
        onDelete={deleteExpense}
        onDeleted={() => navigation.pop(EXPENSE_SCREEN_COUNT)}
      />
    </FormScreen>
  );
};

export default EditExpenseForm;
