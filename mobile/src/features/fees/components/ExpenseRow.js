import { useNavigation } from '@react-navigation/native';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../i18n/useFormat';
import Amount from './Amount';
import ExpenseProgress from './ExpenseProgress';

const ExpenseRow = ({ expense, showsTeam }) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  const navigation = useNavigation();
  const { eventTitle, eventDate, dueDate } = expense;
  // A member's own line keeps the amount that they paid when the expense is repriced.
  const ownAmount = expense.collected + expense.outstanding;

  return (
    <Card
      stripeColor={showsTeam ? expense.teamColor : undefined}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId: expense.id })}
    >
      <ListRow
        title={expense.label}
        subtitle={joinParts(
          showsTeam && expense.teamName,
          eventTitle ?? t(`fees.kinds.${expense.kind}`),
          eventDate && formatDay(eventDate),
          dueDate !== eventDate && t('fees.dueOn', { day: formatDay(dueDate) }),
        )}
        trailing={
          <Amount
            value={handlesFees(expense.role) ? expense.amount : ownAmount}
            color="accentText"
          />
        }
      />
      <ExpenseProgress expense={expense} />
    </Card>
  );
};

export default memo(ExpenseRow);
