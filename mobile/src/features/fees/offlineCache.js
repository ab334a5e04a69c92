import { toDetailPrefetch } from '../../services/detailPrefetch';
import { eraseQueries } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import { subscribeToFeeAccess } from './feeAccess';
import { getExpenseQuery, getExpensesQuery } from './queries';

const MAX_DETAIL_COUNT = 20;
// The second element of each key is the team's id.
const TEAM_QUERY_NAMES = ['balances', 'memberBalance', 'monthlyDues', 'paymentHistory'];

export const startFeesCache = ({ api, prefetcher, queryClient }) => {
  const expensesQuery = getExpensesQuery(api, {});

  const listUnpaidDetailQueries = () =>
    (queryClient.getQueryData(expensesQuery.queryKey)?.pages ?? [])
      .flatMap(({ items }) => items)
      .filter(({ unpaidCount }) => unpaidCount > 0)
      .slice(0, MAX_DETAIL_COUNT)
      .map((row) => toDetailPrefetch(getExpenseQuery(api, row.id), row));

  const eraseInaccessibleFees = ({ hasLostAccess, hasLostAnyAccess }) => {
    eraseQueries(queryClient, 'expense', ({ teamId }) => hasLostAccess(teamId));
    // An event detail embeds its expense with every line.
    eraseQueries(queryClient, 'event', ({ expense }) => hasLostAccess(expense?.teamId));
    for (const name of TEAM_QUERY_NAMES) {
      eraseQueries(queryClient, name, (_data, [, teamId]) => hasLostAccess(teamId));
    }
    // The summary of a list without a teamId includes every team.
    eraseQueries(queryClient, 'expenses', (_list, [, { teamId }]) =>
      teamId ? hasLostAccess(teamId) : hasLostAnyAccess,
    );
  };

  return combineCleanups([
    prefetcher.addSources(() => [expensesQuery], listUnpaidDetailQueries),
    subscribeToFeeAccess(queryClient, eraseInaccessibleFees),
  ]);
};
