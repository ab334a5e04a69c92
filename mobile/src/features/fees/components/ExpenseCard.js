import { getExpenseBadge } from '@takkyu/core/fees/payments.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import DetailLine from '../../../components/DetailLine';
import FullTitle from '../../../components/FullTitle';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { getDisplayedAmount } from '../displayedAmount';
import ExpenseProgress from './ExpenseProgress';
import FeeBadge from './FeeBadge';
import FigureRow from './FigureRow';

/** The amount, due date and totals at the top of Expense detail. */
const ExpenseCard = ({ expense }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen } = useFormat();
  const { label, kind, dueDate, collected, outstanding } = expense;
  const canManage = handlesFees(expense.role);

  return (
    <Card stripeColor={expense.teamColor}>
      <Column accessible>
        <FullTitle title={label} buttonCount={2} />
        <Row spread wrap>
          <AppText variant="figure" color="accentText">
            {formatYen(getDisplayedAmount(expense))}
          </AppText>
          {!canManage && <FeeBadge kind={getExpenseBadge(expense)} />}
        </Row>
        <DetailLine
          parts={[
            t(`fees.kinds.${kind}`),
            t('fees.dueOn', { day: formatDay(dueDate, 'weekdayMonthDay') }),
          ]}
        />
      </Column>
      {canManage && (
        <>
          <ExpenseProgress expense={expense} />
          <Column>
            <FigureRow
              label={t('fees.summary.team.collected')}
              value={formatYen(collected)}
              color="good"
            />
            <FigureRow label={t('fees.summary.team.outstanding')} value={formatYen(outstanding)} />
          </Column>
        </>
      )}
    </Card>
  );
};

export default ExpenseCard;
