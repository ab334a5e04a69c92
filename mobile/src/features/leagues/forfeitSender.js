import { createForfeit, deleteForfeit } from '../../api/leagues';
import { invalidateAffectedQueries } from '../../services/invalidation';
import { removeLeagueResult } from '../matches/matchCache';
import { storeLeague } from './queries';

/**
 * The outbox sender of a forfeit, `{id, leagueId, indexA, indexB}`. A pending forfeit may already
 * be stored, so removing it replaces the payload with `{id, leagueId, isDeleted}`.
 */
export const createForfeitSender = ({ api, queryClient }) => ({
  getKey: ({ id }) => id,
  getGroupKey: ({ leagueId }) => leagueId,
  send: async (forfeit) => {
    try {
      if (forfeit.isDeleted) {
        await deleteForfeit(api, forfeit);
        removeLeagueResult(queryClient, forfeit);
      } else {
        storeLeague(queryClient, await createForfeit(api, forfeit));
      }
    } catch (error) {
      // The league was deleted or the forfeit was never stored, and the user can act on neither.
      if (error.code !== 'notFound') throw error;
    }
    invalidateAffectedQueries(queryClient, [{ area: 'leagues', id: forfeit.leagueId }]);
  },
});
