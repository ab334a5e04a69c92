import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import AnnouncementCard from './AnnouncementCard';
import MarkReadButton from './MarkReadButton';

const UnreadAnnouncementsSheet = ({ unreadAnnouncements, onClose }) => {
  const { t } = useTranslation();
  // A read card stays in place. Otherwise a double tap would also mark the card that replaces it.
  const [listedAnnouncements] = useState(unreadAnnouncements);

  const renderAnnouncement = (announcement) => {
    const isUnread = unreadAnnouncements.some(({ id }) => id === announcement.id);
    return (
      <AnnouncementCard
        key={announcement.id}
        announcement={announcement}
        isUnread={isUnread}
        showsTeam
      >
        <MarkReadButton announcement={announcement} isUnread={isUnread} />
      </AnnouncementCard>
    );
  };

  return (
    <Sheet title={t('announcements.title')} onClose={onClose}>
      <ScrollBody>
        {listedAnnouncements.map(renderAnnouncement)}
        <AppText variant="detail" color="secondary">
          {t('announcements.archiveHint')}
        </AppText>
      </ScrollBody>
    </Sheet>
  );
};

export default UnreadAnnouncementsSheet;
