import { sumAmounts } from '@takkyu/core/fees/payments.js';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import QueryList from '../../../components/QueryList';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import BalanceCard from './BalanceCard';

const SKELETON_HEIGHTS = [110, 52, 52];

/**
 * One person's unpaid lines from `balanceQuery`, those that are due before the upcoming ones.
 * `renderLine(line, rowProps)` renders a row from AmountRow's props. `children` go below the total.
 */
const UnpaidLineList = ({ balanceQuery, renderLine, children }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen } = useFormat();
  const { due = [], upcoming = [] } = balanceQuery.data ?? {};
  const lines = [...due, ...upcoming];
  const upcomingStat = { label: t('collection.upcoming'), value: formatYen(sumAmounts(upcoming)) };

  const renderItem = ({ item: line }) => (
    <Column gap="sm">
      {line === due[0] && <SectionLabel>{t('collection.due')}</SectionLabel>}
      {line === upcoming[0] && <SectionLabel>{t('collection.upcoming')}</SectionLabel>}
      {renderLine(line, {
        title: line.label,
        amount: line.amount,
        details: [line.eventTitle, t('fees.dueOn', { day: formatDay(line.dueDate) })],
      })}
    </Column>
  );

  return (
    <QueryList
      query={balanceQuery}
      items={lines}
      keyExtractor={({ expenseId }) => expenseId}
      renderItem={renderItem}
      skeletonHeights={SKELETON_HEIGHTS}
      ListHeaderComponent={
        balanceQuery.data && (
          <Column gap="md">
            {lines.length > 0 && (
              <BalanceCard
                label={t('collection.due')}
                amount={sumAmounts(due)}
                stats={upcoming.length > 0 ? [upcomingStat] : []}
              />
            )}
            {children}
          </Column>
        )
      }
      emptyState={
        <EmptyState
          icon="check-circle-outline"
          title={t('collection.member.emptyTitle')}
          message={t('collection.member.emptyMessage')}
        />
      }
    />
  );
};

export default UnpaidLineList;
