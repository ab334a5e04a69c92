import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../../components/Avatar';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';
import AmountRow from './AmountRow';

const BalanceRow = ({ teamId, balance }) => {
  const { t } = useTranslation();
  const { formatName, formatYen } = useFormat();
  const { hasLargeText } = useTheme();
  const navigation = useNavigation();
  const { userId, displayName, photoUrl, membership, arrears, arrearsCount, upcoming } = balance;
  const name = formatName(displayName);
  return (
    <AmountRow
      leading={!hasLargeText && <Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      amount={arrears}
      amountColor={arrears > 0 ? 'accentText' : 'secondary'}
      details={[
        membership !== 'active' && t(`collection.balances.memberships.${membership}`),
        arrearsCount > 0 && t('collection.balances.dueCount', { count: arrearsCount }),
        upcoming > 0 && t('collection.balances.upcomingAmount', { amount: formatYen(upcoming) }),
      ]}
      hasChevron
      onPress={() => navigation.navigate('MemberBalance', { teamId, userId, displayName })}
    />
  );
};

export default BalanceRow;
