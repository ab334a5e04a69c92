import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Chevron from '../../../components/Chevron';
import Column from '../../../components/Column';
import DetailLine from '../../../components/DetailLine';
import Row from '../../../components/Row';
import { useProfileLabels } from '../../profile/useProfileLabels';
import { getRoleBadge } from '../roleBadge';

const TeamCard = ({ team }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatRegion } = useProfileLabels();
  const roleBadge = getRoleBadge(t, team.role);
  const details = [t('teams.memberCount', { count: team.memberCount }), formatRegion(team.region)];

  return (
    <Card stripeColor={team.color} onPress={() => navigate('Team', { teamId: team.id })}>
      <Row>
        <Column fill gap="xs">
          <AppText variant="strong">{team.name}</AppText>
          <Row wrap>
            {roleBadge && <Badge {...roleBadge} />}
            <DetailLine parts={details} />
          </Row>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
};

export default TeamCard;
