import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import QueryList from '../../../components/QueryList';
import { usePaymentMarks } from '../usePaymentMarks';
import AddPaymentRow from './AddPaymentRow';
import BulkPaymentSheet from './BulkPaymentSheet';
import ExpenseOverview from './ExpenseOverview';
import PaymentHistorySheet from './PaymentHistorySheet';
import PaymentRow from './PaymentRow';
import PaymentSheet from './PaymentSheet';
import SplitSheet from './SplitSheet';
import WaiverSheet from './WaiverSheet';

// Rendered beside the list, because a FlatList inside its header would not scroll by itself.
const ACTION_SHEETS = { bulk: BulkPaymentSheet, waive: WaiverSheet, split: SplitSheet };

/** The lines of a loaded `expenseQuery`, followed by the members who have none. */
const PaymentList = ({ expenseQuery }) => {
  const { t } = useTranslation();
  const { expense, markPayment } = usePaymentMarks(expenseQuery.data);
  const [selectedPayment, setSelectedPayment] = useState(null);
  const [selectedAction, setSelectedAction] = useState(null);
  const ActionSheet = ACTION_SHEETS[selectedAction];
  const canManage = handlesFees(expense.role);
  const LineSheet = canManage ? PaymentSheet : PaymentHistorySheet;

  const renderRow = ({ item }) =>
    item.status ? (
      <PaymentRow
        payment={item}
        expenseAmount={expense.amount}
        onMark={canManage ? markPayment : undefined}
        onOpen={setSelectedPayment}
      />
    ) : (
      <AddPaymentRow expenseId={expense.id} member={item} />
    );

  return (
    <>
      <QueryList
        query={expenseQuery}
        items={[...expense.payments, ...expense.membersWithoutLine]}
        keyExtractor={({ userId }) => userId}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <ExpenseOverview expense={expense} onSelectAction={setSelectedAction} />
        }
        emptyState={<AppText color="secondary">{t('fees.payment.none')}</AppText>}
      />
      {ActionSheet && <ActionSheet expense={expense} onClose={() => setSelectedAction(null)} />}
      {selectedPayment && (
        <LineSheet
          teamId={expense.teamId}
          payment={selectedPayment}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </>
  );
};

export default PaymentList;
