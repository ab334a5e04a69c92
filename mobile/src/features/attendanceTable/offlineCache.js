import { applyAnswers } from '@takkyu/core/attendanceTable/table.js';
import { eraseQueries } from '../../services/queryCache';
import { combineCleanups } from '../../utils/combineCleanups';
import { subscribeToTeamAccess } from '../teams/teamAccess';
import { hasEvent, QUERY_NAME } from './queries';

/** Without this, a cell would revert between the acknowledgement and the next response. */
const storeSentAnswer = (queryClient, answer) => {
  const filter = {
    queryKey: [QUERY_NAME],
    predicate: ({ state }) => state.data !== undefined && hasEvent(state.data, answer.eventId),
  };
  queryClient.cancelQueries(filter);
  queryClient.setQueriesData(filter, (attendance) => applyAnswers(attendance, [answer]));
  queryClient.invalidateQueries(filter);
};

export const startAttendanceCache = ({ outbox, queryClient }) =>
  combineCleanups([
    outbox.subscribeToSentItems(({ kind, payload }) => {
      if (kind === 'answer') storeSentAnswer(queryClient, payload);
    }),
    subscribeToTeamAccess(queryClient, ({ isFormerTeam }) =>
      eraseQueries(queryClient, QUERY_NAME, (_attendance, [, teamId]) => isFormerTeam(teamId)),
    ),
  ]);
