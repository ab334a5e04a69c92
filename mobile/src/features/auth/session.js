import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount, useServices } from '../../services/context';
import { signedIn, signedOut } from './sessionSlice';

export const ME_QUERY_KEY = ['me'];

/** Returns a function that starts the session in a sign-in or sign-up response. */
export const useStartSession = () => {
  const { tokenStore } = useServices();
  const queryClient = useQueryClient();
  const dispatch = useDispatch();
  return async ({ token, user }) => {
    await tokenStore.setToken(token);
    queryClient.clear();
    queryClient.setQueryData(ME_QUERY_KEY, user);
    dispatch(signedIn({ userId: user.id }));
  };
};

/**
 * Closes `account`, and deletes its token and data from this device. Resolves to false if a
 * deletion failed. It never rejects, because a closed account must not stay on screen.
 */
export const eraseSession = async ({ device, tokenStore }, account, { keepOutbox }) => {
  const results = await Promise.allSettled([
    tokenStore.clearToken(),
    account.eraseData({ keepOutbox }),
  ]);
  const failures = results.filter(({ status }) => status === 'rejected');
  failures.forEach(({ reason }) => device.reportError(reason));
  return failures.length === 0;
};

/** Returns a function that erases the session with its outbox, and returns to sign-in. */
export const useEndSession = () => {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const services = useServices();
  const account = useAccount();
  const dispatch = useDispatch();
  return async () => {
    const isErased = await eraseSession(services, account, { keepOutbox: false });
    dispatch(signedOut());
    if (!isErased) showToast(t('auth.signOut.eraseFailed'));
  };
};
