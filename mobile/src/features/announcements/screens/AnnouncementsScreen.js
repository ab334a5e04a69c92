import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useTeam } from '../../teams/queries';
import AnnouncementActions from '../components/AnnouncementActions';
import AnnouncementCard from '../components/AnnouncementCard';
import MarkReadButton from '../components/MarkReadButton';
import NewAnnouncementSheet from '../components/NewAnnouncementSheet';
import RecipientsSheet from '../components/RecipientsSheet';
import { useTeamAnnouncements } from '../queries';
import { useReads } from '../reads';

const AnnouncementsScreen = ({ route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const team = useTeam(teamId).data;
  const announcementsQuery = useTeamAnnouncements(teamId);
  const { isUnread } = useReads();
  const [isComposing, setIsComposing] = useState(false);
  const [selectedAnnouncement, setSelectedAnnouncement] = useState(null);
  const canManage = isAdmin(team?.role);
  const hasFloatingButton = canManage && announcementsQuery.data?.length > 0;
  const openComposer = () => setIsComposing(true);

  const renderAnnouncement = ({ item: announcement }) => (
    <AnnouncementCard announcement={announcement} isUnread={isUnread(announcement)}>
      {isUnread(announcement) && <MarkReadButton announcement={announcement} isUnread />}
      {announcement.readCount !== null && (
        <AnnouncementActions
          announcement={announcement}
          onShowRecipients={() => setSelectedAnnouncement(announcement)}
        />
      )}
    </AnnouncementCard>
  );

  const emptyState = (
    <EmptyState
      icon="bullhorn-outline"
      title={t('announcements.empty.title')}
      message={t('announcements.empty.message')}
    >
      {canManage && <Button icon="plus" label={t('announcements.new')} onPress={openComposer} />}
    </EmptyState>
  );

  return (
    <Screen>
      <Header title={t('announcements.title')} subtitle={team?.name} />
      <QueryList
        query={announcementsQuery}
        items={announcementsQuery.data}
        renderItem={renderAnnouncement}
        emptyState={emptyState}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && (
        <FloatingButton label={t('announcements.new')} onPress={openComposer} />
      )}
      {isComposing && (
        <NewAnnouncementSheet teamId={teamId} onClose={() => setIsComposing(false)} />
      )}
      {selectedAnnouncement && (
        <RecipientsSheet
          announcement={selectedAnnouncement}
          onClose={() => setSelectedAnnouncement(null)}
        />
      )}
    </Screen>
  );
};

export default AnnouncementsScreen;
