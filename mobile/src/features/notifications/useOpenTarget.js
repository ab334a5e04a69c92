import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

const ROUTE_BUILDERS = {
  event: ({ id: eventId }) => ({ name: 'EventDetail', params: { eventId } }),
  expense: ({ id: expenseId }) => ({ name: 'ExpenseDetail', params: { expenseId } }),
  conversation: ({ id: userId }) => ({ name: 'Conversation', params: { userId } }),
  memberLink: ({ teamId, memberId, displayName, accountUserId }) => ({
    name: 'LinkMember',
    params: { teamId, userId: memberId, displayName, suggestedUserId: accountUserId },
  }),
  notices: () => ({ name: 'Notices', params: {} }),
};

const getTargetRoute = (target) => ROUTE_BUILDERS[target.type](target);

export const isTargetRoute = (target, route) => {
  const { name, params } = getTargetRoute(target);
  return (
    route?.name === name && Object.keys(params).every((key) => route.params[key] === params[key])
  );
};

/** Returns a function that opens the screen of a notification's target, unless it is on top. */
export const useOpenTarget = () => {
  const container = useContext(NavigationContainerRefContext);
  return useCallback(
    (target) => {
      if (isTargetRoute(target, container.getCurrentRoute())) return;
      const { name, params } = getTargetRoute(target);
      container.dispatch(StackActions.push(name, params));
    },
    [container],
  );
};
