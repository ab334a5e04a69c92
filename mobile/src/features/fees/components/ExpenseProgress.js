import { getExpenseBadge } from '@takkyu/core/fees/payments.js';
import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import FeeBadge from './FeeBadge';

/** The paid count and the badge. A plain member sees only the status of their own line. */
const ExpenseProgress = ({ expense }) => {
  const { t } = useTranslation();
  const { paidCount, totalCount, role } = expense;
  return (
    <Row spread>
      {handlesFees(role) ? (
        <>
          <ProgressBar value={paidCount} max={totalCount} />
          <AppText variant="label">{`${paidCount}/${totalCount}`}</AppText>
        </>
      ) : (
        <AppText variant="detail" color="secondary">
          {t('fees.payment.ownHeading')}
        </AppText>
      )}
      <FeeBadge kind={getExpenseBadge(expense) ?? 'waived'} />
    </Row>
  );
};

export default ExpenseProgress;
