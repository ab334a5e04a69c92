import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { useUnreadAnnouncements } from '../queries';
import { useReads } from '../reads';
import AnnouncementCard from './AnnouncementCard';

const AnnouncementBanner = ({ announcements }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [newest] = announcements;
  const heading = joinParts(
    t('announcements.unreadCount', { count: announcements.length }),
    newest.teamName,
  );

  return (
    <>
      <Card highlighted style={styles.banner} onPress={() => setIsOpen(true)}>
        <Icon name="bullhorn-outline" size={22} color="accentText" />
        <Column fill>
          <AppText variant="caption" color="accentText" scaling="compact" numberOfLines={1}>
            {heading}
          </AppText>
          <AppText variant="label" scaling="compact" numberOfLines={1}>
            {newest.text}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={20} color="secondary" />
      </Card>
      {isOpen && (
        <Sheet title={t('announcements.title')} onClose={() => setIsOpen(false)}>
          <ScrollBody>
            {announcements.map((announcement) => (
              <AnnouncementCard key={announcement.id} announcement={announcement} showsTeam />
            ))}
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
};

/** A two-line banner that opens the user's unread announcements. It sets its own margins. */
const PinnedAnnouncements = () => {
  const { isUnread } = useReads();
  const announcements = useUnreadAnnouncements().data?.filter(isUnread) ?? [];
  return announcements.length > 0 ? <AnnouncementBanner announcements={announcements} /> : null;
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});

export default PinnedAnnouncements;
