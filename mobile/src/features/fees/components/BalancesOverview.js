import { PAYMENT_METHODS } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import BalanceCard from './BalanceCard';
import FigureRow from './FigureRow';
import ReminderButton from './ReminderButton';

const sumField = (members, field) => members.reduce((sum, member) => sum + member[field], 0);

/** Everything above the people on By member. */
const BalancesOverview = ({ teamId, balances: { members, collectedToday } }) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const debtorCount = members.filter(({ arrears }) => arrears > 0).length;
  const usedMethods = PAYMENT_METHODS.filter((method) => collectedToday[method] > 0);
  const stats = [
    { label: t('collection.balances.debtorCount'), value: debtorCount },
    { label: t('collection.upcoming'), value: formatYen(sumField(members, 'upcoming')) },
  ];

  return (
    <Column gap="md">
      {members.length > 0 && (
        <BalanceCard
          label={t('collection.due')}
          amount={sumField(members, 'arrears')}
          stats={stats}
        />
      )}
      {debtorCount > 0 && <ReminderButton teamId={teamId} />}
      {usedMethods.length > 0 && (
        <Card>
          <Column>
            <SectionLabel>{t('collection.balances.collectedToday')}</SectionLabel>
            {usedMethods.map((method) => (
              <FigureRow
                key={method}
                label={t(`collection.methods.${method}`)}
                value={formatYen(collectedToday[method])}
                color="good"
              />
            ))}
          </Column>
        </Card>
      )}
    </Column>
  );
};

export default BalancesOverview;
