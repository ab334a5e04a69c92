import { useNavigation } from '@react-navigation/native';
import { getExpenseBadge } from '@takkyu/core/fees/payments.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import StatRow from '../../../components/StatRow';
import { useFormat } from '../../../i18n/useFormat';
import CollectionActions from './CollectionActions';
import ExpenseProgress from './ExpenseProgress';
import FeeBadge from './FeeBadge';

/** Everything above the payment lines on Expense detail. */
const ExpenseOverview = ({ expense, onSelectAction }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen, joinParts } = useFormat();
  const navigation = useNavigation();
  const { eventId, collected, outstanding } = expense;
  const canManage = handlesFees(expense.role);
  const stats = [
    { label: t('fees.summary.team.collected'), value: formatYen(collected), color: 'good' },
    { label: t('fees.summary.team.outstanding'), value: formatYen(outstanding) },
  ];

  return (
    <Column gap="md">
      <Column>
        <Card stripeColor={expense.teamColor}>
          <Column accessible>
            <Row spread>
              <AppText variant="figure" color="accentText">
                {formatYen(expense.amount)}
              </AppText>
              {!canManage && <FeeBadge kind={getExpenseBadge(expense)} />}
            </Row>
            <AppText variant="detail" color="secondary">
              {joinParts(
                t(`fees.kinds.${expense.kind}`),
                t('fees.dueOn', { day: formatDay(expense.dueDate, 'weekdayMonthDay') }),
              )}
            </AppText>
          </Column>
          {canManage && (
            <>
              <ExpenseProgress expense={expense} />
              <Divider />
              <StatRow stats={stats} />
            </>
          )}
        </Card>
        {eventId && (
          <SettingsRow
            icon="calendar"
            title={expense.eventTitle}
            subtitle={joinParts(
              formatDay(expense.eventDate, 'weekdayMonthDay'),
              t('fees.openEvent'),
            )}
            onPress={() => navigation.navigate('EventDetail', { eventId }, { pop: true })}
          />
        )}
      </Column>
      {canManage ? (
        <CollectionActions expense={expense} onSelect={onSelectAction} />
      ) : (
        <SectionLabel>{t('fees.payment.ownHeading')}</SectionLabel>
      )}
    </Column>
  );
};

export default ExpenseOverview;
