import { toLocalDay } from '@takkyu/core/common/dates.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../../components/IconButton';
import PersonRow from '../../../components/PersonRow';
import Row from '../../../components/Row';
import Toggle from '../../../components/Toggle';
import { useFormat } from '../../../i18n/useFormat';

/** One member's line. It is read-only without `onMark`. `compact` omits the marker and the note. */
const PaymentRow = ({ payment, expenseAmount, compact, onMark, onEditNote }) => {
  const { t } = useTranslation();
  const { formatDay, formatYen, joinParts } = useFormat();
  const { displayName: name, status, amount, paidAt, markedByName, note, isSaving } = payment;

  const formatStatus = () => {
    if (isSaving) return t('fees.payment.saving');
    if (paidAt) return t('fees.payment.paidOn', { day: formatDay(toLocalDay(paidAt)) });
    return t(`fees.statuses.${status}`);
  };
  const statusText = joinParts(formatStatus(), amount !== expenseAmount && formatYen(amount));
  const markerText = markedByName && t('fees.payment.markedBy', { name: markedByName });
  const subtitle = compact ? statusText : [statusText, markerText, note].filter(Boolean).join('\n');

  const controls = onMark && (
    <Row gap="xs">
      {onEditNote && (
        <IconButton
          icon={note ? 'note-text' : 'note-plus-outline'}
          color={note ? 'accentText' : 'secondary'}
          background="transparent"
          label={t('fees.payment.noteFor', { name })}
          onPress={() => onEditNote(payment)}
        />
      )}
      <Toggle
        label={t('fees.payment.toggle', { name })}
        value={status === 'paid'}
        // Two concurrent requests for one line could be applied in either order.
        disabled={isSaving}
        onChange={(isPaid) => onMark(payment, isPaid ? 'paid' : 'unpaid')}
      />
    </Row>
  );

  return <PersonRow person={payment} subtitle={subtitle} trailing={controls} />;
};

export default memo(PaymentRow);
