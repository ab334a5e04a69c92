import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useProfileLabels } from '../../profile/useProfileLabels';
import AddTeamButtons from '../components/AddTeamButtons';
import MembershipRow from '../components/MembershipRow';
import NoTeamState from '../components/NoTeamState';
import { useTeams } from '../queries';

const MyTeamsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { formatRegion } = useProfileLabels();
  const teamsQuery = useTeams();

  const renderTeam = ({ item: team }) => (
    <Card stripeColor={team.color} onPress={() => navigation.navigate('Team', { teamId: team.id })}>
      <MembershipRow
        title={team.name}
        memberRole={team.role}
        details={[t('teams.memberCount', { count: team.memberCount }), formatRegion(team.region)]}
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
