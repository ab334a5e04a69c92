import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Icon from '../../../components/Icon';
import PersonRow from '../../../components/PersonRow';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import Amount from './Amount';

const BalanceRow = ({ teamId, balance }) => {
  const { t } = useTranslation();
  const { formatYen, joinParts } = useFormat();
  const navigation = useNavigation();
  const { userId, displayName, membership, arrears, arrearsCount, upcoming } = balance;
  return (
    <PersonRow
      person={balance}
      subtitle={joinParts(
        membership !== 'active' && t(`collection.balances.memberships.${membership}`),
        arrearsCount > 0 && t('collection.balances.dueCount', { count: arrearsCount }),
        upcoming > 0 && t('collection.balances.upcomingAmount', { amount: formatYen(upcoming) }),
      )}
      trailing={
        <Row gap="xs">
          <Amount value={arrears} color={arrears > 0 ? 'accentText' : 'secondary'} />
          <Icon name="chevron-right" size={20} color="secondary" />
        </Row>
      }
      onPress={() => navigation.navigate('MemberBalance', { teamId, userId, displayName })}
    />
  );
};

export default BalanceRow;
