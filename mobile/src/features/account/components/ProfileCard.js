import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import { useTheme } from '../../../theme/theme';
import OwnRecordLink from '../../matches/statistics/OwnRecordLink';
import { useProfileLabels } from '../../profile/useProfileLabels';

const ProfileCard = ({ me, record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatProfileSummary } = useProfileLabels();
  const { hasLargeText } = useTheme();

  const labels = { title: me.displayName, subtitle: formatProfileSummary(me) };
  const avatar = <Avatar name={me.displayName} photoUrl={me.photoUrl} size={64} />;
  const editButton = (
    <IconButton
      icon="pencil"
      label={t('profile.edit')}
      onPress={() => navigation.navigate('ProfileEditor')}
    />
  );

  return (
    <Card>
      {hasLargeText ? (
        <Column>
          <Row spread>
            {avatar}
            {editButton}
          </Row>
          <ListRow {...labels} />
        </Column>
      ) : (
        <ListRow leading={avatar} trailing={editButton} {...labels} />
      )}
      <Divider />
      <OwnRecordLink record={record} />
    </Card>
  );
};

export default ProfileCard;
