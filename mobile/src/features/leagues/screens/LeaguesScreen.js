import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useTeamName } from '../../matches/useTeamOptions';
import LeagueCard from '../components/LeagueCard';
import { useLeagues } from '../queries';

const SKELETON_HEIGHTS = [120, 120];

const renderLeague = ({ item }) => <LeagueCard league={item} />;

/** The leagues of `route.params.teamId`, limited to `route.params.eventId` if given. */
const LeaguesScreen = ({ navigation, route }) => {
  const { teamId, eventId } = route.params;
  const { t } = useTranslation();
  const teamName = useTeamName(teamId);
  const query = useLeagues(teamId, eventId);
  const isEmpty = query.data?.length === 0;
  // A cached empty list may predate a teammate's league, so the redirect waits for the refetch.
  const isEventEmpty = Boolean(eventId) && isEmpty && query.isSuccess && !query.isFetching;
  // Deleting the event's last league returns here, and must not start another.
  const [hasListedLeague, setHasListedLeague] = useState(false);
  if (query.data?.length > 0 && !hasListedLeague) setHasListedLeague(true);
  const openSetup = () => navigation.navigate('LeagueSetup', { teamId, eventId });

  useEffect(() => {
    if (isEventEmpty && !hasListedLeague) navigation.replace('LeagueSetup', { teamId, eventId });
  }, [isEventEmpty, hasListedLeague, navigation, teamId, eventId]);

  return (
    <Screen>
      <Header title={t('leagues.title')} subtitle={teamName} />
      <QueryList
        query={query}
        items={query.data}
        renderItem={renderLeague}
        skeletonHeights={SKELETON_HEIGHTS}
        hasFloatingButton
        emptyState={
          <EmptyState
            icon="table-large"
            title={t('leagues.empty.title')}
            message={t('leagues.empty.message')}
          >
            <Button icon="plus" label={t('leagues.new')} onPress={openSetup} />
          </EmptyState>
        }
      />
      {!isEmpty && <FloatingButton label={t('leagues.new')} onPress={openSetup} />}
    </Screen>
  );
};

export default LeaguesScreen;
