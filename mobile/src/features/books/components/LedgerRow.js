import { useNavigation } from '@react-navigation/native';
import { getDirection } from '@takkyu/core/books/kinds.js';
import { useTranslation } from 'react-i18next';
import IconDisc from '../../../components/IconDisc';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import AmountRow from '../../fees/components/AmountRow';

const KIND_ICONS = {
  participation: 'account-group',
  membership: 'calendar-sync',
  other: 'wallet',
  subsidy: 'gift-outline',
  otherIncome: 'cash-plus',
  gymHire: 'home-city-outline',
  equipment: 'table-tennis',
  entryFees: 'trophy-outline',
  otherSpending: 'cash-minus',
};

/** A cashbook entry, or one day's payments for an expense. */
const LedgerRow = ({ teamId, row }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { hasLargeText } = useTheme();
  const navigation = useNavigation();
  const { id, source, kind, label, amount, paymentCount, eventTitle, eventDate } = row;
  const isIncome = getDirection(kind) === 'income';
  const kindName = t(`books.kinds.${kind}`);
  const title = eventDate ? t('books.eventFeeLabel', { label, day: formatDay(eventDate) }) : label;
  const pressHandlers = {
    cashbook: () => navigation.navigate('EntryEditor', { teamId, entry: row }),
    expense: () => navigation.navigate('ExpenseDetail', { expenseId: id }),
  };

  return (
    <AmountRow
      leading={
        !hasLargeText && (
          <IconDisc icon={KIND_ICONS[kind]} color={isIncome ? 'good' : 'accentText'} />
        )
      }
      title={title || kindName}
      amount={isIncome ? amount : -amount}
      amountColor={isIncome ? 'good' : 'text'}
      details={[
        formatDay(row.date),
        paymentCount ? t('books.paymentCount', { count: paymentCount }) : label && kindName,
        eventTitle,
        source === 'deletedExpense' && t('books.deletedExpense'),
      ]}
      onPress={pressHandlers[source]}
    />
  );
};

export default LedgerRow;
