import { useNavigation } from '@react-navigation/native';
import { listUnbilledAttendees } from '@takkyu/core/fees/expenses.js';
import { getExpenseBadge, getFeeBadge } from '@takkyu/core/fees/payments.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { getDisplayedAmount } from '../displayedAmount';
import { useLastChange } from '../useLastChange';
import { usePaymentMarks } from '../usePaymentMarks';
import AddPaymentRow from './AddPaymentRow';
import FeeBadge from './FeeBadge';
import LastChangeBar from './LastChangeBar';
import PaymentRow from './PaymentRow';

const PREVIEW_LINE_COUNT = 5;

const ExpensePreview = ({ event, onOpen }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen, joinParts } = useFormat();
  const lastChange = useLastChange();
  const { expense, markPayment } = usePaymentMarks(event.expense, lastChange.trackChange);
  const { paidCount, totalCount } = expense;
  const canManage = handlesFees(expense.role);

  const formatSubtitle = () => {
    if (canManage) return t('fees.paidOfTotal', { paidCount, totalCount });
    if (expense.payments.length === 0) return t('fees.payment.notAdded');
    if (totalCount === 0) return t('fees.payment.none');
    return t('fees.dueOn', { day: formatDay(expense.dueDate) });
  };

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="strong">
          {joinParts(expense.label, formatYen(getDisplayedAmount(expense)))}
        </AppText>
        <Row spread>
          <AppText variant="detail" color="secondary" scaling="compact">
            {formatSubtitle()}
          </AppText>
          <FeeBadge kind={canManage ? getExpenseBadge(expense) : getFeeBadge(event)} />
        </Row>
      </Column>
      <Divider />
      {listUnbilledAttendees(expense)
        .slice(0, PREVIEW_LINE_COUNT)
        .map((member) => (
          <AddPaymentRow
            key={member.userId}
            expenseId={expense.id}
            member={member}
            isAttendee
            trackChange={lastChange.trackChange}
          />
        ))}
      {expense.payments.slice(0, PREVIEW_LINE_COUNT).map((payment) => (
        <PaymentRow
          key={payment.userId}
          payment={payment}
          expenseAmount={expense.amount}
          onMark={canManage ? markPayment : undefined}
        />
      ))}
      <LastChangeBar lastChange={lastChange} />
      <Button
        small
        variant="text"
        label={
          expense.payments.length > PREVIEW_LINE_COUNT
            ? t('fees.showAll', { total: expense.payments.length })
            : t('fees.showDetails')
        }
        onPress={onOpen}
      />
    </Card>
  );
};

/** `event` is an event detail, or the list's copy of an event, which has only `expenseId`. */
const EventExpenseCard = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: eventId, title: eventTitle, teamId, expenseId } = event;
  const openExpense = () => navigation.navigate('ExpenseDetail', { expenseId }, { pop: true });

  if (expenseId && event.expense) return <ExpensePreview event={event} onOpen={openExpense} />;
  if (expenseId) {
    return (
      <Card onPress={openExpense}>
        <ListRow title={t('fees.showDetails')} trailing={<FeeBadge kind={getFeeBadge(event)} />} />
      </Card>
    );
  }
  if (!handlesFees(event.role)) return null;
  return (
    <Button
      variant="secondary"
      icon="wallet-plus-outline"
      label={t('fees.editor.attach')}
      onPress={() => navigation.navigate('ExpenseEditor', { teamId, eventId, eventTitle })}
    />
  );
};

export default EventExpenseCard;
