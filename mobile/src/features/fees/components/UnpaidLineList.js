import { sumAmounts } from '@takkyu/core/fees/payments.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import QueryList from '../../../components/QueryList';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import BalanceCard from './BalanceCard';

const SKELETON_HEIGHTS = [110, 52, 52];

/**
 * One person's unpaid lines from `balanceQuery`, those that are due before the upcoming ones.
 * `renderLine(line, {title, subtitle})` renders a row, and `children` go below the total.
 */
const UnpaidLineList = ({ balanceQuery, renderLine, children }) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  const { due = [], upcoming = [] } = balanceQuery.data ?? {};

  const renderItem = ({ item: line }) => (
    <Column gap="sm">
      {line === upcoming[0] && <SectionLabel>{t('collection.upcoming')}</SectionLabel>}
      {renderLine(line, {
        title: line.label,
        subtitle: joinParts(line.eventTitle, t('fees.dueOn', { day: formatDay(line.dueDate) })),
      })}
    </Column>
  );

  return (
    <QueryList
      query={balanceQuery}
      items={[...due, ...upcoming]}
      keyExtractor={({ expenseId }) => expenseId}
      renderItem={renderItem}
      skeletonHeights={SKELETON_HEIGHTS}
      ListHeaderComponent={
        balanceQuery.data && (
          <Column gap="md">
            <BalanceCard label={t('collection.due')} amount={sumAmounts(due)} />
            {children}
          </Column>
        )
      }
      emptyState={
        <AppText color="secondary" centered>
          {t('collection.member.empty')}
        </AppText>
      }
    />
  );
};

export default UnpaidLineList;
