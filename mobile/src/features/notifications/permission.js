import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/context';
import { useNotificationSettings, useReminders } from './queries';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** "granted", "denied" or "undetermined". Like every query, it refetches in the foreground. */
export const usePermission = () => {
  const { pushGateway } = useDevice();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: () => pushGateway.getPermission() })
    .data;
};

/** Returns a function that registers the gateway, which shows the system's prompt the first time. */
export const useRegisterGateway = () => {
  const { t } = useTranslation();
  const { pushGateway } = useDevice();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const permission = await pushGateway.register({ channelName: t('notifications.channelName') });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, permission);
  }, [pushGateway, queryClient, t]);
};

/** Registers the gateway, prompting only once the user has an event, a team or a conversation. */
export const useGatewayRegistration = () => {
  const [isRegistered, setIsRegistered] = useState(false);
  const registerGateway = useRegisterGateway();
  const isGranted = usePermission() === 'granted';
  const { data: settings } = useNotificationSettings();
  const { data: reminders } = useReminders();
  const expectsNotifications = reminders?.hasContacts || reminders?.events.length > 0;
  const shouldRegister = isGranted || (settings?.pushEnabled && expectsNotifications);

  useEffect(() => {
    if (shouldRegister) registerGateway().then(() => setIsRegistered(true));
  }, [registerGateway, shouldRegister]);

  return { isGatewayReady: isRegistered && isGranted };
};
