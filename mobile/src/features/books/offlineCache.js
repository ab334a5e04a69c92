import { eraseQueries } from '../../services/queryCache';
import { subscribeToTeamAccess } from '../teams/teamAccess';

export const startBooksCache = ({ queryClient }) =>
  subscribeToTeamAccess(queryClient, ({ isFormerTeam }) =>
    eraseQueries(queryClient, 'books', (_books, [, teamId]) => isFormerTeam(teamId)),
  );
