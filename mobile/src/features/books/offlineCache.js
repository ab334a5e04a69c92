import { eraseQueries } from '../../services/queryCache';
import { subscribeToFeeAccess } from '../fees/feeAccess';

export const startBooksCache = ({ queryClient }) =>
  subscribeToFeeAccess(queryClient, ({ hasLostAccess }) =>
    eraseQueries(queryClient, 'books', (_books, [, teamId]) => hasLostAccess(teamId)),
  );
