import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import AddTeamButtons from '../components/AddTeamButtons';
import NoTeamState from '../components/NoTeamState';
import TeamCard from '../components/TeamCard';
import { useTeams } from '../queries';

const renderTeam = ({ item }) => <TeamCard team={item} />;

const MyTeamsScreen = () => {
  const { t } = useTranslation();
  const teamsQuery = useTeams();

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
