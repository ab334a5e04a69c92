import { toLocalDay } from '@takkyu/core/common/dates.js';
import { useTranslation } from 'react-i18next';
import QueryState from '../../../components/QueryState';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { usePaymentHistory } from '../queries';
import AmountRow from './AmountRow';

const SKELETON_HEIGHTS = [52, 52];

const HistoryRow = ({ change }) => {
  const { t } = useTranslation();
  const { formatDay, formatInstant, formatName } = useFormat();
  const { action, status, paidAt, method } = change;

  const formatTitle = () => {
    if (action === 'created') return t('collection.history.created');
    if (action === 'repriced') return t('collection.history.repriced');
    if (!paidAt) return t(`fees.statuses.${status}`);
    return t('fees.payment.paidOn', { day: formatDay(toLocalDay(paidAt)) });
  };

  return (
    <AmountRow
      accessible
      title={formatTitle()}
      amount={change.amount}
      amountColor={paidAt ? 'good' : 'secondary'}
      details={[
        method && t(`collection.methods.${method}`),
        t('collection.history.changedBy', { name: formatName(change.changedByName) }),
        formatInstant(change.changedAt),
        change.note,
      ]}
    />
  );
};

const PaymentHistorySheet = ({ teamId, payment, onClose }) => {
  const { t } = useTranslation();
  const historyQuery = usePaymentHistory(teamId, payment);
  return (
    <Sheet title={t('collection.history.title')} onClose={onClose}>
      <ScrollBody>
        <QueryState query={historyQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(changes) => changes.map((change) => <HistoryRow key={change.id} change={change} />)}
        </QueryState>
      </ScrollBody>
    </Sheet>
  );
};

export default PaymentHistorySheet;
