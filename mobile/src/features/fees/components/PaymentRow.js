import { toLocalDay } from '@takkyu/core/common/dates.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import IconButton from '../../../components/IconButton';
import PersonRow from '../../../components/PersonRow';
import Row from '../../../components/Row';
import Toggle from '../../../components/Toggle';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';

/** One member's line. It is read-only without `onMark`. `compact` omits the marker and the note. */
const PaymentRow = ({ payment, expenseAmount, compact, onMark, onOpen }) => {
  const { t } = useTranslation();
  const { formatDay, formatName, formatYen, joinParts } = useFormat();
  const { status, amount, paidAt, method, markedBy, markedByName, note, isSaving } = payment;
  const name = formatName(payment.displayName);

  const formatStatus = () => {
    if (isSaving) return t('fees.payment.saving');
    if (paidAt) return t('fees.payment.paidOn', { day: formatDay(toLocalDay(paidAt)) });
    return t(`fees.statuses.${status}`);
  };
  const statusText = joinParts(
    formatStatus(),
    method && method !== 'cash' && t(`collection.methods.${method}`),
    status !== 'waived' && amount !== expenseAmount && formatYen(amount),
  );
  const markerText = markedBy && t('fees.payment.markedBy', { name: formatName(markedByName) });
  const subtitle = markerText && !compact ? `${statusText}\n${markerText}` : statusText;

  const controls = (
    <Row gap="xs">
      {onOpen && (
        <IconButton
          icon={onMark ? 'dots-horizontal' : 'history'}
          color="secondary"
          background="transparent"
          label={onMark ? t('fees.payment.detailsFor', { name }) : t('collection.history.title')}
          onPress={() => onOpen(payment)}
        />
      )}
      {onMark && status !== 'waived' && (
        <Toggle
          label={t('fees.payment.toggle', { name })}
          value={status === 'paid'}
          // Two concurrent requests for one line could be applied in either order.
          disabled={isSaving}
          onChange={(isPaid) => onMark(payment, isPaid ? 'paid' : 'unpaid')}
        />
      )}
    </Row>
  );

  return (
    <Column>
      <PersonRow
        person={payment}
        titleColor={status === 'waived' ? 'secondary' : 'text'}
        subtitle={subtitle}
        trailing={controls}
        style={!compact && styles.row}
      />
      {note && !compact ? (
        <Card style={styles.note}>
          <AppText variant="detail">{note}</AppText>
        </Card>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  // Reserves the marker's line, so that a saved mark does not move the toggles below it.
  row: { minHeight: 70 },
  note: { marginLeft: 52, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});

export default memo(PaymentRow);
