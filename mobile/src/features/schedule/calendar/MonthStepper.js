import { getMonthStart } from '@takkyu/core/common/dates.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';

/** `month` and the argument of `onChange` are the first day of a month. */
const MonthStepper = ({ month, onChange }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <Row spread style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('calendar.previous.month')}
        onPress={() => onChange(getMonthStart(month, -1))}
      />
      <AppText role="heading" variant="heading" scaling="compact">
        {formatDay(month, 'yearMonth')}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('calendar.next.month')}
        onPress={() => onChange(getMonthStart(month, 1))}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});

export default MonthStepper;
