import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import EditExpenseForm from '../components/EditExpenseForm';
import NewExpenseForm from '../components/NewExpenseForm';
import { useExpense } from '../queries';

const ExistingExpenseEditor = ({ expenseId }) => {
  const { t } = useTranslation();
  const expenseQuery = useExpense(expenseId);
  // The form must stay mounted, with its typed text, if someone else deletes the expense.
  const [expense, setExpense] = useState(expenseQuery.data);
  if (expenseQuery.data && expenseQuery.data !== expense) setExpense(expenseQuery.data);

  if (expense) return <EditExpenseForm expense={expense} />;
  return (
    <Screen>
      <Header title={t('fees.editor.edit')} />
      <ScrollBody>
        <QueryState query={expenseQuery} />
      </ScrollBody>
    </Screen>
  );
};

/** `route.params` is `{expenseId}` to edit, or `{teamId, eventId?, eventTitle?}` to create. */
const ExpenseEditorScreen = ({ route: { params } }) =>
  params.expenseId ? <ExistingExpenseEditor {...params} /> : <NewExpenseForm {...params} />;

export default ExpenseEditorScreen;
