import { useNavigation } from '@react-navigation/native';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import FloatingButton from '../../../components/FloatingButton';
import PeriodFilter, { usePeriod } from '../../../components/PeriodFilter';
import QueryList from '../../../components/QueryList';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useExpenses } from '../queries';
import ExpenseRow from './ExpenseRow';
import FeeShortcuts from './FeeShortcuts';
import FeeSummaryCard from './FeeSummaryCard';
import NoExpensesState from './NoExpensesState';

const SKELETON_HEIGHTS = [180, 100, 100];

/** The expenses of `selectedTeam`, or of all `teams` without one. */
const ExpenseList = ({ teams, selectedTeam }) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const navigation = useNavigation();
  const { period, setPeriod, range } = usePeriod();
  const [arrearsOnly, setArrearsOnly] = useState(false);
  const filter = { teamId: selectedTeam?.id, ...range };
  // The unfiltered query keeps the summary and the chip on screen while the filtered one loads.
  const summary = useExpenses(filter).data?.summary;
  const arrears = summary ? summary.outstanding - summary.upcoming : 0;
  // Upcoming expenses sort above those in arrears.
  const hasArrearsFilter = arrears > 0 && summary.upcoming > 0;
  const expensesQuery = useExpenses(
    hasArrearsFilter && arrearsOnly ? { ...filter, arrearsOnly } : filter,
  );
  const items = expensesQuery.data?.items;
  const shownTeams = selectedTeam ? [selectedTeam] : teams;
  const managedTeam = shownTeams.find(({ role }) => handlesFees(role));
  const canCreate = Boolean(managedTeam);
  // The empty state has its own button, which the floating one would cover.
  const hasFloatingButton = canCreate && items?.length !== 0;
  const openEditor = () => navigation.navigate('ExpenseEditor', { teamId: managedTeam.id });

  return (
    <>
      <QueryList
        query={expensesQuery}
        items={items}
        renderItem={({ item }) => <ExpenseRow expense={item} showsTeam={shownTeams.length > 1} />}
        skeletonHeights={SKELETON_HEIGHTS}
        hasFloatingButton={hasFloatingButton}
        ListHeaderComponent={
          <Column gap="md">
            <PeriodFilter period={period} onChange={setPeriod} />
            {(hasArrearsFilter || items?.length > 0) && (
              <FeeSummaryCard summary={summary} teams={shownTeams} />
            )}
            <FeeShortcuts teams={shownTeams} />
            {hasArrearsFilter && (
              <Row>
                <Chip
                  role="checkbox"
                  aria-checked={arrearsOnly}
                  selected={arrearsOnly}
                  icon="filter-variant"
                  label={t('fees.arrearsOnly', { amount: formatYen(arrears) })}
                  onPress={() => setArrearsOnly(!arrearsOnly)}
                />
              </Row>
            )}
          </Column>
        }
        emptyState={
          <NoExpensesState
            hasPeriod={period.kind !== 'all'}
            canCreate={canCreate}
            onClearPeriod={() => setPeriod({ ...period, kind: 'all' })}
            onCreate={openEditor}
          />
        }
      />
      {hasFloatingButton && <FloatingButton label={t('fees.editor.create')} onPress={openEditor} />}
    </>
  );
};

export default ExpenseList;
