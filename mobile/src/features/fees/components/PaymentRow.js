import { toLocalDay } from '@takkyu/core/common/dates.js';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Avatar from '../../../components/Avatar';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import Toggle from '../../../components/Toggle';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';

/** One member's line. It has no switch without `onMark`, and is not a button without `onOpen`. */
const PaymentRow = ({ payment, expenseAmount, onMark, onOpen }) => {
  const { t } = useTranslation();
  const { formatDay, formatName, formatYen, joinParts } = useFormat();
  const { status, amount, paidAt, method, markedBy, markedByName, note, isSaving } = payment;
  const name = formatName(payment.displayName);
  const Container = onOpen ? Touchable : View;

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

  return (
    <Row gap="xs">
      <Container accessible onPress={onOpen && (() => onOpen(payment))} style={styles.person}>
        <Avatar name={name} photoUrl={payment.photoUrl} size={32} />
        <Column fill>
          <Row gap="xs">
            <AppText variant="strong" color={status === 'waived' ? 'secondary' : 'text'}>
              {name}
            </AppText>
            {onOpen && <Icon name="chevron-right" size={18} color="secondary" />}
          </Row>
          <View style={styles.status}>
            <AppText variant="caption" color={status === 'paid' ? 'good' : 'secondary'}>
              {statusText}
            </AppText>
            {markedBy && (
              <AppText variant="caption" color="secondary">
                {t('fees.payment.markedBy', { name: formatName(markedByName) })}
              </AppText>
            )}
          </View>
          {note ? <AppText variant="caption">{note}</AppText> : null}
        </Column>
      </Container>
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
};

const styles = StyleSheet.create({
  person: {
    flex: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  // The marker shares the status line, so that a saved mark does not move the switches below it.
  status: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});

export default memo(PaymentRow);
