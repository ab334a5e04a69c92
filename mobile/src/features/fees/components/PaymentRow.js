import { toLocalDay } from '@takkyu/core/common/dates.js';
import { isPaid, isWaived } from '@takkyu/core/fees/payments.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Toggle from '../../../components/Toggle';
import { useFormat } from '../../../i18n/useFormat';
import PayerRow from './PayerRow';

/** Exactly two lines whether paid or unpaid, so that a mark does not move the switches below. */
const PaymentStatus = ({ payment, expenseAmount }) => {
  const { t } = useTranslation();
  const { formatDay, formatName, formatYen, joinParts } = useFormat();
  const { status, amount, paidAt, method, markedBy, markedByName, isSaving } = payment;

  const formatStatus = () => {
    if (isSaving) return t('fees.payment.saving');
    if (paidAt) return t('fees.payment.paidOn', { day: formatDay(toLocalDay(paidAt)) });
    return t(`fees.statuses.${status}`);
  };

  return (
    <>
      <AppText variant="caption" color={isPaid(payment) ? 'good' : 'text'} numberOfLines={1}>
        {formatStatus()}
      </AppText>
      {!isWaived(payment) && (
        <AppText variant="caption" color="secondary" scaling="compact" numberOfLines={1}>
          {joinParts(
            (!markedBy || amount !== expenseAmount) && formatYen(amount),
            method && method !== 'cash' && t(`collection.methods.${method}`),
            markedBy && t('fees.payment.markedBy', { name: formatName(markedByName) }),
          )}
        </AppText>
      )}
    </>
  );
};

/** One member's line. It has no switch without `onMark`, and is not a button without `onOpen`. */
const PaymentRow = ({ payment, expenseAmount, onMark, onOpen }) => {
  const { t } = useTranslation();
  const name = useFormat().formatName(payment.displayName);

  const toggle = onMark && !isWaived(payment) && (
    <Toggle
      label={t('fees.payment.toggle', { name })}
      value={isPaid(payment)}
      // Two concurrent requests for one line could be applied in either order.
      disabled={payment.isSaving}
      onChange={(isOn) => onMark(payment, isOn ? 'paid' : 'unpaid')}
    />
  );

  return (
    <PayerRow
      person={payment}
      muted={isWaived(payment)}
      control={toggle}
      onPress={onOpen && (() => onOpen(payment))}
    >
      <PaymentStatus payment={payment} expenseAmount={expenseAmount} />
      {payment.note ? (
        <AppText variant="caption" numberOfLines={3}>
          {payment.note}
        </AppText>
      ) : null}
    </PayerRow>
  );
};

export default memo(PaymentRow);
