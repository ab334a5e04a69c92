import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import { useFormat } from '../../../i18n/useFormat';
import { getDisplayedAmount } from '../displayedAmount';
import { formatEventTitle } from '../eventTitle';
import AmountRow from './AmountRow';
import ExpenseProgress from './ExpenseProgress';

const ExpenseRow = ({ expense, showsTeam }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const navigation = useNavigation();
  const { eventTitle, eventDate, dueDate } = expense;

  return (
    <Card
      stripeColor={showsTeam ? expense.teamColor : undefined}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    >
      <Column>
        <AmountRow
          title={expense.label}
          amount={getDisplayedAmount(expense)}
          amountColor="accentText"
          details={[
            eventTitle ? formatEventTitle(t, expense) : t(`fees.kinds.${expense.kind}`),
            eventDate && formatDay(eventDate),
            dueDate !== eventDate && t('fees.dueOn', { day: formatDay(dueDate) }),
          ]}
        />
        {showsTeam && (
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {expense.teamName}
          </AppText>
        )}
      </Column>
      <ExpenseProgress expense={expense} />
    </Card>
  );
};

export default memo(ExpenseRow);
