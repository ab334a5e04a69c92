import { useTranslation } from 'react-i18next';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import { useFormat } from '../../../i18n/useFormat';
import FigureRow from '../../fees/components/FigureRow';

const StatementRow = ({ amount, variant = 'strong', ...rowProps }) => (
  <FigureRow variant={variant} value={useFormat().formatYen(amount)} {...rowProps} />
);

const StatementCard = ({ statement }) => {
  const { t } = useTranslation();
  const renderKind = ({ kind, amount }) => (
    <StatementRow key={kind} variant="detail" label={t(`books.kinds.${kind}`)} amount={amount} />
  );

  return (
    <Card>
      <StatementRow label={t('books.opening')} amount={statement.opening} />
      <Divider />
      <StatementRow label={t('books.income')} amount={statement.income.total} color="good" />
      {statement.income.kinds.map(renderKind)}
      <Divider />
      <StatementRow
        label={t('books.spending')}
        amount={statement.spending.total}
        color="accentText"
      />
      {statement.spending.kinds.map(renderKind)}
      <Divider />
      <StatementRow label={t('books.closing')} amount={statement.closing} />
      <StatementRow
        variant="detail"
        label={t('books.outsideBalance', { label: t('books.arrears') })}
        amount={statement.arrears}
      />
    </Card>
  );
};

export default StatementCard;
