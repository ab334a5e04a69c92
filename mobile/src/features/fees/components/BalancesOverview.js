import { useNavigation } from '@react-navigation/native';
import { PAYMENT_METHODS } from '@takkyu/core/fees/schemas.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import BalanceCard from './BalanceCard';
import FigureRow from './FigureRow';
import ReminderButton from './ReminderButton';

const sumField = (members, field) => members.reduce((sum, member) => sum + member[field], 0);

/** Everything above the people on By member. */
const BalancesOverview = ({ teamId, balances: { members, collectedToday }, onEditNote }) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const navigation = useNavigation();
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
      <Row wrap>
        <Button
          small
          variant="secondary"
          label={t('collection.howToPay.title')}
          onPress={onEditNote}
          style={styles.button}
        />
        <Button
          small
          variant="secondary"
          label={t('collection.dues.title')}
          onPress={() => navigation.navigate('MonthlyDues', { teamId })}
          style={styles.button}
        />
      </Row>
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

const styles = StyleSheet.create({ button: { flexGrow: 1 } });

export default BalancesOverview;
