import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useDevice } from '../../../services/context';
import { useNotices } from '../notices';
import { noticesShown, selectIsNoticeShown } from '../notificationsSlice';
import { buildNotification, NOTICES_TARGET } from './buildNotification';

const MAX_SEPARATE_BANNERS = 2;

/** Shows each unread notice once on this device, and a backlog as one summary. */
export const useNoticeBanners = (isEnabled) => {
  const { t, i18n } = useTranslation();
  const { pushGateway } = useDevice();
  const store = useStore();
  const { query, unreadNotices } = useNotices();
  const { data: notices } = query;

  useEffect(() => {
    if (!notices) return;
    const newNotices = unreadNotices.filter(
      ({ key }) => !selectIsNoticeShown(store.getState(), key, Date.now()),
    );
    // Recorded while disabled too, so that enabling notifications replays nothing.
    store.dispatch(noticesShown(notices.map(({ key }) => key)));
    if (!isEnabled) return;

    const notifications = newNotices.map((notice) => buildNotification(notice, i18n.language));
    if (notifications.length <= MAX_SEPARATE_BANNERS) {
      for (const notification of notifications.reverse())
        pushGateway.showNotification(notification);
      return;
    }
    pushGateway.showNotification({
      id: 'notices',
      title: t('notifications.backlogTitle', { total: notifications.length }),
      body: notifications[0].title,
      payload: { target: NOTICES_TARGET },
    });
  }, [i18n, isEnabled, notices, pushGateway, store, t, unreadNotices]);
};
