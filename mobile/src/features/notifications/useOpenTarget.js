import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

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

/** Returns a function that opens the screen of a target, `{type, id?}`. */
export const useOpenTarget = () => {
  const navigation = useNavigation();
  return useCallback(
    (target) => {
      const { name, params } = getTargetRoute(target);
      navigation.dispatch(StackActions.push(name, params));
    },
    [navigation],
  );
};
