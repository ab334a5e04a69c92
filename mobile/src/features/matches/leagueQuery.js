/** Shared by the match editor and the leagues area, which imports this one. */
import { getLeague } from '../../api/leagues';
import { matchAreas } from '../../services/invalidation';
import { getLeagueQueryKey } from './matchCache';

export const LEAGUE_QUERY_META = {
  isAffectedBy: matchAreas('leagues', 'matches', 'schedule', 'teams', 'profile'),
};

export const getLeagueQuery = (api, leagueId) => ({
  queryKey: getLeagueQueryKey(leagueId),
  queryFn: () => getLeague(api, leagueId),
  enabled: Boolean(leagueId),
  meta: LEAGUE_QUERY_META,
});
