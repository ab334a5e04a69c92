import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useReads } from '../reads';

const MarkReadButton = ({ announcement, isUnread }) => {
  const { t } = useTranslation();
  const { markRead } = useReads();
  return (
    <Button
      small
      icon="check"
      label={isUnread ? t('announcements.markRead') : t('announcements.read')}
      disabled={!isUnread}
      onPress={() => markRead(announcement)}
    />
  );
};

export default MarkReadButton;
