import { useTranslation } from 'react-i18next';
import { signOut } from '../../api/auth';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount, useApi } from '../../services/context';
import { useEndSession } from './session';

/** Returns a function that lists what would be lost, and signs out once that is confirmed. */
export const useSignOut = () => {
  const { t } = useTranslation();
  const api = useApi();
  const { outbox, listUnsavedWork } = useAccount();
  const { confirmAction } = useFeedback();
  const endSession = useEndSession();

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
    await endSession();
  };
};
