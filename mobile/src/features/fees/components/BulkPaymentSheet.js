import { isUnpaid, sumAmounts } from '@takkyu/core/fees/payments.js';
import { settlementSchema } from '@takkyu/core/fees/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../i18n/useFormat';
import { getActionTitleKeys } from '../actionTitles';
import { useSettlement } from '../useSettlement';
import LineSelectionSheet from './LineSelectionSheet';
import MethodInput from './MethodInput';

/** Marks many unpaid lines paid. The event's attendees start ticked. */
const BulkPaymentSheet = ({ expense, trackChange, onClose }) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const settleLines = useSettlement(expense.teamId);
  const [method, setMethod] = useState('cash');
  const attendeeIds = new Set(expense.attendeeIds);

  return (
    <LineSelectionSheet
      title={t(getActionTitleKeys(expense).bulk)}
      hint={t('collection.bulk.hint')}
      payments={expense.payments.filter(isUnpaid)}
      isSelectedByDefault={(userId) => attendeeIds.has(userId)}
      getSubmitLabel={(selected) =>
        t('collection.bulk.submit', {
          total: selected.length,
          amount: formatYen(sumAmounts(selected)),
        })
      }
      schema={settlementSchema}
      toInput={(selected) => ({ lines: selected, method })}
      onSubmit={(settlement) => trackChange(() => settleLines(settlement))}
      onClose={onClose}
    >
      <MethodInput hideLabel value={method} onChange={setMethod} />
    </LineSelectionSheet>
  );
};

export default BulkPaymentSheet;
