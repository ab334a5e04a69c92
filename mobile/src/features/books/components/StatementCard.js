import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import Amount from '../../fees/components/Amount';

const TotalRow = ({ label, amount, color }) => (
  <Row spread accessible>
    <AppText variant="strong">{label}</AppText>
    <Amount value={amount} color={color} />
  </Row>
);

const DetailRow = ({ label, amount }) => (
  <Row spread accessible>
    <AppText variant="detail" color="secondary">
      {label}
    </AppText>
    <Amount value={amount} variant="detail" />
  </Row>
);

const StatementCard = ({ statement }) => {
  const { t } = useTranslation();
  const renderKind = ({ kind, amount }) => (
    <DetailRow key={kind} label={t(`books.kinds.${kind}`)} amount={amount} />
  );

  return (
    <Card>
      <TotalRow label={t('books.opening')} amount={statement.opening} />
      <Divider />
      <TotalRow label={t('books.income')} amount={statement.income.total} color="good" />
      {statement.income.kinds.map(renderKind)}
      <Divider />
      <TotalRow label={t('books.spending')} amount={statement.spending.total} color="accentText" />
      {statement.spending.kinds.map(renderKind)}
      <Divider />
      <TotalRow label={t('books.closing')} amount={statement.closing} />
      <DetailRow
        label={t('books.outsideBalance', { label: t('books.arrears') })}
        amount={statement.arrears}
      />
    </Card>
  );
};

export default StatementCard;
