import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import SegmentedInput from '../../../components/form/SegmentedInput';
import { useFormat } from '../../../i18n/useFormat';
import BalanceCard from '../../fees/components/BalanceCard';
import CsvButton from './CsvButton';
import MonthlyChart from './MonthlyChart';
import StatementCard from './StatementCard';

const VIEWS = ['statement', 'cashbook'];

/** The balance, the view selector and, in the statement view, everything below them. */
const BooksOverview = ({
  teamId,
  books: { settings, statement },
  view,
  onViewChange,
  onOpenSettings,
}) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const stats = [
    { label: t('books.income'), value: formatYen(statement.income.total), color: 'good' },
    { label: t('books.spending'), value: formatYen(statement.spending.total) },
  ];

  return (
    <>
      <BalanceCard label={t('books.balance')} amount={statement.closing} stats={stats} />
      {settings.openingBalance === null && (
        <Button
          small
          variant="secondary"
          icon="piggy-bank-outline"
          label={t('books.settings.enterOpeningBalance')}
          onPress={onOpenSettings}
        />
      )}
      <SegmentedInput
        hideLabel
        label={t('books.view')}
        options={VIEWS}
        getLabel={(option) => t(`books.views.${option}`)}
        value={view}
        onChange={onViewChange}
      />
      {view === 'statement' && (
        <>
          <StatementCard statement={statement} />
          <MonthlyChart months={statement.months} />
          <CsvButton teamId={teamId} report="statement" statement={statement} />
          <CsvButton teamId={teamId} report="payments" statement={statement} />
        </>
      )}
    </>
  );
};

export default BooksOverview;
