import { listUnbilledAttendees } from '@takkyu/core/fees/expenses.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Divider from '../../../components/Divider';
import QueryList from '../../../components/QueryList';
import { useLastChange } from '../useLastChange';
import { usePaymentMarks } from '../usePaymentMarks';
import AddPaymentRow from './AddPaymentRow';
import BulkPaymentSheet from './BulkPaymentSheet';
import ExpenseOverview from './ExpenseOverview';
import LastChangeBar from './LastChangeBar';
import PaymentHistorySheet from './PaymentHistorySheet';
import PaymentRow from './PaymentRow';
import PaymentSheet from './PaymentSheet';
import SplitSheet from './SplitSheet';
import WaiverSheet from './WaiverSheet';

// Rendered beside the list, because a FlatList inside its header would not scroll by itself.
const ACTION_SHEETS = { bulk: BulkPaymentSheet, waive: WaiverSheet, split: SplitSheet };

/** The lines of a loaded `expenseQuery`. People without one come first if they attend, else last. */
const PaymentList = ({ expenseQuery }) => {
  const { t } = useTranslation();
  const lastChange = useLastChange();
  const { trackChange } = lastChange;
  const { expense, markPayment } = usePaymentMarks(expenseQuery.data, trackChange);
  const [selectedPayment, setSelectedPayment] = useState(null);
  const [selectedAction, setSelectedAction] = useState(null);
  const ActionSheet = ACTION_SHEETS[selectedAction];
  const canManage = handlesFees(expense.role);
  const LineSheet = canManage ? PaymentSheet : PaymentHistorySheet;
  const unbilledAttendees = listUnbilledAttendees(expense);
  const isUnbilledAttendee = (member) => unbilledAttendees.includes(member);
  const unbilledAbsentees = expense.membersWithoutLine.filter(
    (member) => !isUnbilledAttendee(member),
  );

  const renderRow = ({ item }) =>
    item.status ? (
      <PaymentRow
        payment={item}
        expenseAmount={expense.amount}
        onMark={canManage ? markPayment : undefined}
        onOpen={setSelectedPayment}
      />
    ) : (
      <AddPaymentRow
        expenseId={expense.id}
        member={item}
        isAttendee={isUnbilledAttendee(item)}
        trackChange={trackChange}
      />
    );

  return (
    <>
      <QueryList
        query={expenseQuery}
        items={[...unbilledAttendees, ...expense.payments, ...unbilledAbsentees]}
        keyExtractor={({ userId }) => userId}
        renderItem={renderRow}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <ExpenseOverview expense={expense} onSelectAction={setSelectedAction} />
        }
        emptyState={<AppText color="secondary">{t('fees.payment.notAdded')}</AppText>}
      />
      <LastChangeBar lastChange={lastChange} />
      {ActionSheet && (
        <ActionSheet
          expense={expense}
          trackChange={trackChange}
          onClose={() => setSelectedAction(null)}
        />
      )}
      {selectedPayment && (
        <LineSheet
          teamId={expense.teamId}
          payment={selectedPayment}
          trackChange={trackChange}
          onClose={() => setSelectedPayment(null)}
        />
      )}
    </>
  );
};

export default PaymentList;
