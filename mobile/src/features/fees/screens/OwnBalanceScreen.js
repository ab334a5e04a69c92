import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import SectionLabel from '../../../components/SectionLabel';
import { useMe } from '../../profile/queries';
import { useTeam } from '../../teams/queries';
import { useMemberBalance } from '../balanceQueries';
import Amount from '../components/Amount';
import UnpaidLineList from '../components/UnpaidLineList';

const OwnBalance = ({ teamId, userId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balanceQuery = useMemberBalance(teamId, userId);

  const renderLine = ({ expenseId, amount }, textProps) => (
    <ListRow
      {...textProps}
      trailing={<Amount value={amount} />}
      onPress={() => navigation.navigate('ExpenseDetail', { expenseId })}
    />
  );

  return (
    <UnpaidLineList balanceQuery={balanceQuery} renderLine={renderLine}>
      <Card>
        <SectionLabel>{t('collection.howToPay.title')}</SectionLabel>
        <AppText selectable>
          {balanceQuery.data?.paymentNote || t('collection.howToPay.missing')}
        </AppText>
      </Card>
    </UnpaidLineList>
  );
};

const OwnBalanceScreen = ({ route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const team = useTeam(teamId).data;
  return (
    <Screen>
      <Header title={t('collection.member.ownTitle')} subtitle={team?.name} />
      <QueryState query={useMe()}>
        {(me) => <OwnBalance teamId={teamId} userId={me.id} />}
      </QueryState>
    </Screen>
  );
};

export default OwnBalanceScreen;
