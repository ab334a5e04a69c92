import { useNavigation } from '@react-navigation/native';
import { getExpenseBadge } from '@takkyu/core/fees/payments.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import { useFormat } from '../../../i18n/useFormat';
import Amount from './Amount';
import CollectionActions from './CollectionActions';
import ExpenseProgress from './ExpenseProgress';
import FeeBadge from './FeeBadge';

const Total = ({ label, amount, color }) => (
  <Row gap="xs" accessible>
    <AppText variant="caption" color="secondary">
      {label}
    </AppText>
    <Amount value={amount} color={color} />
  </Row>
);

/** Everything above the payment lines on Expense detail. */
const ExpenseOverview = ({ expense, onSelectAction }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen, joinParts } = useFormat();
  const navigation = useNavigation();
  const { teamId, eventId, collected, outstanding } = expense;
  const canManage = handlesFees(expense.role);

  return (
    <Column gap="sm">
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
            <Row spread wrap>
              <Total label={t('fees.summary.team.collected')} amount={collected} color="good" />
              <Total label={t('fees.summary.team.outstanding')} amount={outstanding} />
            </Row>
          </>
        )}
      </Card>
      {eventId && (
        <SettingsRow
          icon="calendar"
          title={expense.eventTitle}
          subtitle={joinParts(formatDay(expense.eventDate, 'weekdayMonthDay'), t('fees.openEvent'))}
          onPress={() => navigation.navigate('EventDetail', { eventId }, { pop: true })}
        />
      )}
      {!canManage && expense.unpaid && (
        <SettingsRow
          icon="cash-multiple"
          title={t('collection.member.ownTitle')}
          subtitle={t('collection.member.ownSummary')}
          onPress={() => navigation.navigate('OwnBalance', { teamId }, { pop: true })}
        />
      )}
      {canManage ? (
        <CollectionActions expense={expense} onSelect={onSelectAction} />
      ) : (
        <SectionLabel>{t('fees.payment.ownHeading')}</SectionLabel>
      )}
    </Column>
  );
};

export default ExpenseOverview;
