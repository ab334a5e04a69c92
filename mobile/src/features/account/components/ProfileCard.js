import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import OwnRecordLink from '../../matches/statistics/OwnRecordLink';
import { useProfileLabels } from '../../profile/useProfileLabels';

const ProfileCard = ({ me, record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatProfileSummary } = useProfileLabels();
  return (
    <Card>
      <ListRow
        leading={<Avatar name={me.displayName} photoUrl={me.photoUrl} size={64} />}
        title={me.displayName}
        subtitle={formatProfileSummary(me)}
        trailing={
          <IconButton
            icon="pencil"
            label={t('profile.edit')}
            onPress={() => navigation.navigate('ProfileEditor')}
          />
        }
      />
      <Divider />
      <OwnRecordLink record={record} />
    </Card>
  );
};

export default ProfileCard;
