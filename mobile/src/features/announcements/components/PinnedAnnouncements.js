import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useFormat } from '../../../i18n/useFormat';
import { useUnreadAnnouncements } from '../queries';
import { useReads } from '../reads';
import UnreadAnnouncementsSheet from './UnreadAnnouncementsSheet';

const AnnouncementBanner = ({ announcements }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [newest] = announcements;
  const countLabel = t('announcements.unreadCount', { count: announcements.length });

  return (
    <>
      <Banner
        icon="bullhorn-outline"
        caption={joinParts(countLabel, newest.teamName)}
        text={newest.text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <UnreadAnnouncementsSheet
          unreadAnnouncements={announcements}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** A banner that opens the user's unread announcements, or `fallback` if there are none. */
const PinnedAnnouncements = ({ fallback }) => {
  const { isUnread } = useReads();
  const announcements = useUnreadAnnouncements().data?.filter(isUnread) ?? [];
  return announcements.length > 0 ? <AnnouncementBanner announcements={announcements} /> : fallback;
};

export default PinnedAnnouncements;
