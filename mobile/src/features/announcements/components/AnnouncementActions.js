import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import { useFeedback } from '../../../components/FeedbackProvider';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useTheme } from '../../../theme/theme';
import { useDeleteAnnouncement } from '../queries';

const AnnouncementActions = ({ announcement, onShowRecipients }) => {
  const { t } = useTranslation();
  const { hasLargeText } = useTheme();
  const { confirmAction, showError } = useFeedback();
  const { id, teamId, readCount, recipientCount } = announcement;
  const deleteAnnouncement = useDeleteAnnouncement(teamId);

  const confirmDeletion = async () => {
    const isConfirmed = await confirmAction({
      title: t('announcements.delete.title'),
      message: t('announcements.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteAnnouncement.mutate(id, { onError: showError });
  };

  return (
    <Row>
      <Column fill>
        <Button
          small
          variant="secondary"
          icon={hasLargeText ? undefined : 'eye-outline'}
          label={t('announcements.readCount', { readCount, recipientCount })}
          onPress={onShowRecipients}
        />
      </Column>
      <IconButton
        icon="trash-can-outline"
        color="bad"
        label={t('announcements.delete.label')}
        disabled={deleteAnnouncement.isPending}
        onPress={confirmDeletion}
      />
    </Row>
  );
};

export default AnnouncementActions;
