import { useNavigation } from '@react-navigation/native';
import { listFeeContacts } from '@takkyu/core/fees/contacts.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import { useMe } from '../../profile/queries';
import { useMembers, useTeam } from '../../teams/queries';
import { useMemberBalance } from '../balanceQueries';
import AmountRow from '../components/AmountRow';
import UnpaidLineList from '../components/UnpaidLineList';

const OwnBalance = ({ teamId, userId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balanceQuery = useMemberBalance(teamId, userId);
  const names = listFeeContacts(useMembers(teamId).data ?? [])
    .map(({ displayName }) => displayName)
    .join(t('common.listSeparator'));
  const defaultNote = names
    ? t('collection.howToPay.ask', { names })
    : t('collection.howToPay.missing');

  const renderLine = ({ expenseId }, rowProps) => (
    <AmountRow
      {...rowProps}
      hasChevron
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId })}
    />
  );

  return (
    <UnpaidLineList balanceQuery={balanceQuery} renderLine={renderLine}>
      <Card>
        <SectionLabel>{t('collection.howToPay.title')}</SectionLabel>
        <AppText selectable>{balanceQuery.data?.paymentNote || defaultNote}</AppText>
      </Card>
    </UnpaidLineList>
  );
};

const OwnBalanceScreen = ({ route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const team = useTeam(teamId).data;
  const meQuery = useMe();
  return (
    <Screen>
      <Header title={t('collection.member.ownTitle')} subtitle={team?.name} />
      {meQuery.data ? (
        <OwnBalance teamId={teamId} userId={meQuery.data.id} />
      ) : (
        <ScrollBody>
          <QueryState query={meQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default OwnBalanceScreen;
