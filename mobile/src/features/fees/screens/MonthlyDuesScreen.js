import { getDuesDate } from '@takkyu/core/fees/monthlyDues.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useFormat } from '../../../i18n/useFormat';
import { useTeam } from '../../teams/queries';
import AmountRow from '../components/AmountRow';
import { useMonthlyDues } from '../monthlyDuesQueries';

const MonthlyDuesScreen = ({ navigation, route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const team = useTeam(teamId).data;
  const duesQuery = useMonthlyDues(teamId);
  const openEditor = (dues) => navigation.navigate('MonthlyDuesEditor', { teamId, dues });

  const renderDues = ({ item: dues }) => (
    <Card onPress={() => openEditor(dues)}>
      <AmountRow
        title={dues.label}
        amount={dues.amount}
        amountColor="accentText"
        details={[
          t('collection.dues.next', { day: formatDay(dues.nextMonth) }),
          t('fees.dueOn', { day: formatDay(getDuesDate(dues.nextMonth, dues.dueDay)) }),
        ]}
        hasChevron
      />
    </Card>
  );

  return (
    <Screen>
      <Header title={t('collection.dues.title')} subtitle={team?.name} />
      <QueryList
        query={duesQuery}
        items={duesQuery.data}
        renderItem={renderDues}
        hasFloatingButton
        emptyState={
          <EmptyState
            icon="calendar-sync"
            title={t('collection.dues.emptyTitle')}
            message={t('collection.dues.emptyMessage')}
          >
            <Button icon="plus" label={t('collection.dues.create')} onPress={() => openEditor()} />
          </EmptyState>
        }
      />
      {duesQuery.data?.length > 0 && (
        <FloatingButton label={t('collection.dues.create')} onPress={() => openEditor()} />
      )}
    </Screen>
  );
};

export default MonthlyDuesScreen;
