import { applySettingsChanges } from '@takkyu/core/notifications/settings.js';
import { useQuery } from '@tanstack/react-query';
import { confirmEmail } from '../../api/auth';
import {
  getNotificationSettings,
  getReminders,
  updateNotificationSettings,
} from '../../api/notifications';
import { useApi } from '../../services/context';
import { matchAreas } from '../../services/invalidation';
import { useApiMutation } from '../../services/useApiMutation';

export const REMINDERS_QUERY_KEY = ['reminders'];
const SETTINGS_QUERY_KEY = ['notificationSettings'];

export const useReminders = () => {
  const api = useApi();
  return useQuery({
    queryKey: REMINDERS_QUERY_KEY,
    queryFn: () => getReminders(api),
    meta: { isAffectedBy: matchAreas('schedule', 'fees', 'teams', 'notices') },
  });
};

export const useNotificationSettings = () => {
  const api = useApi();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: () => getNotificationSettings(api),
    meta: { isAffectedBy: matchAreas('notificationSettings') },
  });
};

export const useUpdateNotificationSettings = () =>
  useApiMutation(updateNotificationSettings, {
    // Responses can arrive out of order, so each applies only its own `changes`.
    updateCache: (queryClient, _result, changes) =>
      queryClient.setQueryData(SETTINGS_QUERY_KEY, (settings) =>
        applySettingsChanges(settings, changes),
      ),
  });

export const useConfirmEmail = () =>
  useApiMutation(confirmEmail, { getChange: () => ({ area: 'notificationSettings' }) });
