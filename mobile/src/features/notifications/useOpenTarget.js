import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext } from 'react';

const ROUTE_BUILDERS = {
  event: (eventId) => ({ name: 'EventDetail', params: { eventId } }),
  expense: (expenseId) => ({ name: 'ExpenseDetail', params: { expenseId } }),
  conversation: (userId) => ({ name: 'Conversation', params: { userId } }),
  notices: () => ({ name: 'Notices', params: {} }),
};

const getTargetRoute = ({ type, id }) => ROUTE_BUILDERS[type](id);

export const isTargetRoute = (target, route) => {
  const { name, params } = getTargetRoute(target);
  return (
    route?.name === name && Object.keys(params).every((key) => route.params[key] === params[key])
  );
};

/** Returns a function that opens the screen of a target, `{type, id?}`, unless it is on top. */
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
