import { getMonthStart, toLocalDay } from '@takkyu/core/common/dates.js';
import { toDetailPrefetch } from '../../services/detailPrefetch';
import { eraseQueries, eraseRows, subscribeToQueryData } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import { subscribeToTeamAccess } from '../teams/teamAccess';
import { getCalendarsQuery, getEventQuery, getMonthQuery } from './queries';
import { calendarsLoaded } from './scheduleSlice';

const MONTH_OFFSETS = [0, 1, 2, -1];
const MAX_DETAIL_COUNT = 40;

const endsTodayOrLater = ({ allDay, end }, today) =>
  allDay ? end > today : toLocalDay(end) >= today;

export const startScheduleCache = ({ api, prefetcher, queryClient, store }) => {
  const calendarsQuery = getCalendarsQuery(api);

  const listMonthQueries = () =>
    MONTH_OFFSETS.map((offset) =>
      getMonthQuery(api, getMonthStart(toLocalDay(Date.now()), offset)),
    );

  // A detail adds only the roster and the expense to its row.
  const listDetailQueries = () => {
    const today = toLocalDay(Date.now());
    const rows = listMonthQueries().flatMap(
      ({ queryKey }) => queryClient.getQueryData(queryKey) ?? [],
    );
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    return Array.from(rowsById.values())
      .filter((row) => (row.attendanceEnabled || row.expenseId) && endsTodayOrLater(row, today))
      .sort((left, right) => left.start.localeCompare(right.start))
      .slice(0, MAX_DETAIL_COUNT)
      .map((row) => toDetailPrefetch(getEventQuery(api, row.id), row));
  };

  const eraseFormerTeams = ({ isFormerTeam }) => {
    const isOfFormerTeam = ({ teamId }) => isFormerTeam(teamId);
    eraseRows(queryClient, 'calendars', isOfFormerTeam);
    eraseRows(queryClient, 'events', isOfFormerTeam);
    // Notices copy events, and the notifications area cannot import teamAccess.
    eraseRows(queryClient, 'notices', isOfFormerTeam);
    eraseQueries(queryClient, 'event', isOfFormerTeam);
  };

  return combineCleanups([
    prefetcher.addSources(() => [calendarsQuery], listMonthQueries, listDetailQueries),
    subscribeToTeamAccess(queryClient, eraseFormerTeams),
    subscribeToQueryData(queryClient, calendarsQuery.queryKey, (calendars) =>
      store.dispatch(calendarsLoaded(calendars.map(({ id }) => id))),
    ),
  ]);
};
