import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useFormat } from '../../../i18n/useFormat';
import { useProfileLabels } from '../../profile/useProfileLabels';
import AddTeamButtons from '../components/AddTeamButtons';
import NoTeamState from '../components/NoTeamState';
import RoleBadge from '../components/RoleBadge';
import { useTeams } from '../queries';

const MyTeamsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { formatRegion } = useProfileLabels();
  const teamsQuery = useTeams();

  const renderTeam = ({ item: team }) => (
    <Card stripeColor={team.color} onPress={() => navigation.navigate('Team', { teamId: team.id })}>
      <ListRow
        title={team.name}
        subtitle={joinParts(
          t('teams.memberCount', { count: team.memberCount }),
          formatRegion(team.region),
        )}
        trailing={<RoleBadge role={team.role} />}
      />
    </Card>
  );

  return (
    <Screen>
      <Header title={t('teams.myTeams')} />
      <QueryList
        query={teamsQuery}
        items={teamsQuery.data}
        renderItem={renderTeam}
        emptyState={<NoTeamState />}
        ListFooterComponent={teamsQuery.data?.length > 0 ? <AddTeamButtons /> : null}
      />
    </Screen>
  );
};

export default MyTeamsScreen;
