import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import { useNotices } from '../notices';

const NoticeBell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useNotices().unreadNotices.length;
  const label = t('notifications.title');
  return (
    <IconButton
      icon="bell-outline"
      label={count > 0 ? t('common.labelWithUnread', { label, count }) : label}
      badgeCount={count}
      onPress={() => navigation.navigate('Notices')}
    />
  );
};

export default NoticeBell;
