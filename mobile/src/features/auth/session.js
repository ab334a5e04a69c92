import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { signOut } from '../../api/auth';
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

/** Returns a function that deletes the account's token and data from this device. */
export const useClearSession = () => {
  const { tokenStore } = useServices();
  const account = useAccount();
  const dispatch = useDispatch();
  return async () => {
    await Promise.all([tokenStore.clearToken(), account.eraseData({ keepOutbox: false })]);
    dispatch(signedOut());
  };
};

export const useSignOut = () => {
  const { t } = useTranslation();
  const { api } = useServices();
  const { outbox, listUnsavedWork } = useAccount();
  const { confirmAction, showError } = useFeedback();
  const clearSession = useClearSession();

  const formatWarning = () => {
    const unsentItems = { labelKey: 'auth.signOut.unsent', count: outbox.countUserItems() };
    const lines = [unsentItems, ...listUnsavedWork()]
      .filter(({ count }) => count > 0)
      .map(({ labelKey, count }) => `• ${t(labelKey, { count })}`);
    if (lines.length === 0) return t('auth.signOut.message');
    return [t('auth.signOut.unsavedWork'), ...lines].join('\n');
  };

  return async () => {
    const isConfirmed = await confirmAction({
      title: t('auth.signOut.title'),
      message: formatWarning(),
      confirmLabel: t('auth.signOut.label'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // Not awaited: signing out must work offline, and the only copy of the token is deleted next.
    Promise.allSettled([signOut(api)]);
    await clearSession().catch(showError);
  };
};
