import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SelectChip from '../../../components/SelectChip';
import NoTeamState from '../../teams/components/NoTeamState';
import { useTeams } from '../../teams/queries';
import { toTeamOption } from '../../teams/teamOptions';
import ExpenseList from '../components/ExpenseList';

const FeesScreen = () => {
  const { t } = useTranslation();
  const teamsQuery = useTeams();
  const teams = teamsQuery.data ?? [];
  const [selectedTeamId, setSelectedTeamId] = useState(null);
  const selectedTeam = teams.find(({ id }) => id === selectedTeamId);

  return (
    <Screen>
      <Header
        root
        title={t('fees.title')}
        subtitle={teams.length === 1 && teams[0].name}
        filter={
          teams.length > 1 && (
            <SelectChip
              label={t('teams.team')}
              options={[{ value: null, label: t('fees.allTeams') }, ...teams.map(toTeamOption)]}
              value={selectedTeam?.id ?? null}
              onChange={setSelectedTeamId}
            />
          )
        }
      />
      {teams.length > 0 ? (
        <ExpenseList teams={teams} selectedTeam={selectedTeam} />
      ) : (
        <ScrollBody onRefresh={teamsQuery.refetch}>
          <QueryState query={teamsQuery}>
            {() => <NoTeamState icon="wallet" message={t('fees.empty.noTeam')} />}
          </QueryState>
        </ScrollBody>
      )}
    </Screen>
  );
};

export default FeesScreen;
