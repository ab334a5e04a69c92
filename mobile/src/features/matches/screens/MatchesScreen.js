import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SelectChip from '../../../components/SelectChip';
import { useCalendars } from '../../schedule/queries';
import MatchList from '../components/MatchList';
import { selectMatchesSettings, teamSelected } from '../matchesSlice';
import { useTeamOptions } from '../useTeamOptions';

const MatchesScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { teamId } = useSelector(selectMatchesSettings);
  const calendarsQuery = useCalendars();
  const options = useTeamOptions();
  const [personal, firstTeam] = options;
  const selected = options.find(({ value }) => value === teamId) ?? firstTeam ?? personal;

  return (
    <Screen offlineMessage={t('matches.offline')}>
      <Header
        root
        title={t('matches.title')}
        filter={
          firstTeam && (
            <SelectChip
              label={t('teams.team')}
              options={options}
              value={selected.value}
              onChange={(value) => dispatch(teamSelected(value))}
            />
          )
        }
      />
      {selected ? (
        <MatchList teamId={selected.value} hasTeams={Boolean(firstTeam)} />
      ) : (
        <ScrollBody>
          <QueryState query={calendarsQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default MatchesScreen;
