import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import DetailLine from '../../../components/DetailLine';
import Divider from '../../../components/Divider';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useTheme } from '../../../theme/theme';
import OwnRecordLink from '../../matches/statistics/OwnRecordLink';
import { useProfileLabels } from '../../profile/useProfileLabels';

const ProfileCard = ({ me, record }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPlayStyle, formatRegion } = useProfileLabels();
  const { hasLargeText } = useTheme();

  const summary = (
    <Column>
      <AppText variant="strong">{me.displayName}</AppText>
      <DetailLine parts={[formatPlayStyle(me.playStyle), formatRegion(me.region)]} />
    </Column>
  );

  return (
    <Card>
      <Row gap="md">
        <Avatar name={me.displayName} photoUrl={me.photoUrl} size={64} />
        <Column fill>{!hasLargeText && summary}</Column>
        <IconButton
          icon="pencil"
          label={t('profile.edit')}
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      </Row>
      {hasLargeText && summary}
      <Divider />
      <OwnRecordLink record={record} />
    </Card>
  );
};

export default ProfileCard;
