import { toLocalDay } from '@takkyu/core/common/dates.js';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow';
import QueryState from '../../../components/QueryState';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { usePaymentHistory } from '../queries';
import Amount from './Amount';

const SKELETON_HEIGHTS = [52, 52];

const HistoryRow = ({ change }) => {
  const { t } = useTranslation();
  const { formatDay, formatInstant, formatName, joinParts } = useFormat();
  const { action, status, paidAt, method } = change;

  const formatTitle = () => {
    if (action === 'created') return t('collection.history.created');
    if (action === 'repriced') return t('collection.history.repriced');
    if (!paidAt) return t(`fees.statuses.${status}`);
    return joinParts(
      t('fees.payment.paidOn', { day: formatDay(toLocalDay(paidAt)) }),
      method && t(`collection.methods.${method}`),
    );
  };

  return (
    <ListRow
      accessible
      title={formatTitle()}
      subtitle={joinParts(
        formatInstant(change.changedAt),
        formatName(change.changedByName),
        change.note,
      )}
      trailing={<Amount value={change.amount} color={paidAt ? 'good' : 'secondary'} />}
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
