import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useTeam } from '../../teams/queries';
import { useBalances } from '../balanceQueries';
import BalanceRow from '../components/BalanceRow';
import BalancesOverview from '../components/BalancesOverview';
import HowToPaySheet from '../components/HowToPaySheet';

const SKELETON_HEIGHTS = [140, 48, 52, 52];

const BalancesScreen = ({ route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const team = useTeam(teamId).data;
  const balancesQuery = useBalances(teamId);
  const balances = balancesQuery.data;
  const [isEditingNote, setIsEditingNote] = useState(false);

  return (
    <Screen>
      <Header title={t('collection.balances.title')} subtitle={team?.name} />
      <QueryList
        query={balancesQuery}
        items={balances?.members}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => <BalanceRow teamId={teamId} balance={item} />}
        skeletonHeights={SKELETON_HEIGHTS}
        ListHeaderComponent={
          balances && (
            <BalancesOverview
              teamId={teamId}
              balances={balances}
              onEditNote={() => setIsEditingNote(true)}
            />
          )
        }
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            title={t('collection.balances.emptyTitle')}
            message={t('collection.balances.emptyMessage')}
          />
        }
      />
      {isEditingNote && (
        <HowToPaySheet
          teamId={teamId}
          paymentNote={balances?.paymentNote}
          onClose={() => setIsEditingNote(false)}
        />
      )}
    </Screen>
  );
};

export default BalancesScreen;
