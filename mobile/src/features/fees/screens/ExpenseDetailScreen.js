import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import PaymentList from '../components/PaymentList';
import { useExpense } from '../queries';

const SKELETON_HEIGHTS = [170, 52, 52, 52];

const ExpenseDetailScreen = ({ navigation, route }) => {
  const { expenseId } = route.params;
  const { t } = useTranslation();
  const expenseQuery = useExpense(expenseId);
  const expense = expenseQuery.data;
  const canManage = handlesFees(expense?.role);

  return (
    <Screen offlineMessage={canManage ? t('fees.payment.offline') : undefined}>
      <Header title={expense?.label ?? t('fees.title')} subtitle={expense?.teamName}>
        {canManage && (
          <IconButton
            icon="pencil"
            label={t('fees.editor.edit')}
            onPress={() => navigation.navigate('ExpenseEditor', { expenseId })}
          />
        )}
      </Header>
      {expense ? (
        <PaymentList expenseQuery={expenseQuery} />
      ) : (
        <ScrollBody>
          <QueryState query={expenseQuery} skeletonHeights={SKELETON_HEIGHTS} />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default ExpenseDetailScreen;
