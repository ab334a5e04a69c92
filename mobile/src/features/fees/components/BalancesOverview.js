import { PAYMENT_METHODS } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import Amount from './Amount';
import BalanceCard from './BalanceCard';
import ReminderButton from './ReminderButton';

const sumField = (members, field) => members.reduce((sum, member) => sum + member[field], 0);

/** Everything above the people on By member. */
const BalancesOverview = ({ teamId, balances: { members, collectedToday } }) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const debtorCount = members.filter(({ arrears }) => arrears > 0).length;
  const stats = [
    { label: t('collection.balances.debtorCount'), value: debtorCount },
    { label: t('collection.upcoming'), value: formatYen(sumField(members, 'upcoming')) },
  ];

  return (
    <Column gap="md">
      <BalanceCard label={t('collection.due')} amount={sumField(members, 'arrears')} stats={stats}>
        {debtorCount > 0 && <ReminderButton teamId={teamId} />}
      </BalanceCard>
      <Card>
        <SectionLabel>{t('collection.balances.collectedToday')}</SectionLabel>
        <Row spread wrap>
          {PAYMENT_METHODS.map((method) => (
            <Column key={method} accessible>
              <Amount
                value={collectedToday[method]}
                color={collectedToday[method] > 0 ? 'good' : 'secondary'}
              />
              <AppText variant="caption" color="secondary">
                {t(`collection.methods.${method}`)}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
    </Column>
  );
};

export default BalancesOverview;
