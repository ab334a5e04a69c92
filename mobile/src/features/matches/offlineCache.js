import { eraseQueries } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import { listCachedTeams, subscribeToTeamAccess } from '../teams/teamAccess';
import { selectMatchesSettings, teamSelected } from './matchesSlice';
import { getMatchesQuery } from './queries';

export const startMatchesCache = ({ api, prefetcher, queryClient, store }) => {
  const listMatchesQueries = () => [
    ...listCachedTeams(queryClient).map(({ id }) => getMatchesQuery(api, id)),
    getMatchesQuery(api, null),
  ];

  const eraseFormerTeams = ({ isFormerTeam, hasLostTeam }) => {
    for (const name of ['matches', 'rankings', 'recentPlayers']) {
      eraseQueries(queryClient, name, (_data, [, teamId]) => isFormerTeam(teamId));
    }
    eraseQueries(queryClient, 'match', ({ teamId }) => isFormerTeam(teamId));
    // A record without a teamId includes every team.
    eraseQueries(queryClient, 'record', (_record, [, , teamId]) =>
      teamId ? isFormerTeam(teamId) : hasLostTeam,
    );
    if (isFormerTeam(selectMatchesSettings(store.getState()).teamId)) {
      store.dispatch(teamSelected(undefined));
    }
  };

  return combineCleanups([
    prefetcher.addSources(listMatchesQueries),
    subscribeToTeamAccess(queryClient, eraseFormerTeams),
  ]);
};
