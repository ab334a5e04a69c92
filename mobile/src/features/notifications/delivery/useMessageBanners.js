import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlayer } from '../../../api/players';
import { useAccount, useServices } from '../../../services/context';
import { isAppInForeground } from '../../../utils/useIsInForeground';
import { isTargetRoute } from '../useOpenTarget';

/** Shows each incoming message, unless its conversation is on screen. */
export const useMessageBanners = (isEnabled) => {
  const { t } = useTranslation();
  const { api, chat, device } = useServices();
  const { userId } = useAccount();
  const container = useContext(NavigationContainerRefContext);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isSubscribed = true;

    const unsubscribe = chat.subscribe('message:new', async ({ senderId, text }) => {
      const target = { type: 'conversation', id: senderId };
      const isOnScreen = () =>
        isAppInForeground() && isTargetRoute(target, container.getCurrentRoute());
      if (senderId === userId || isOnScreen()) return;

      const title = await getPlayer(api, senderId).then(
        ({ displayName }) => t('notifications.messageFrom', { name: displayName }),
        () => t('notifications.newMessage'),
      );
      // The user may have signed out or opened the conversation during the request.
      if (!isSubscribed || isOnScreen()) return;
      const id = `conversation/${senderId}`;
      await device.pushGateway.showNotification({ id, title, body: text, payload: { target } });
    });

    return () => {
      isSubscribed = false;
      unsubscribe();
    };
  }, [api, chat, container, device, isEnabled, t, userId]);
};
