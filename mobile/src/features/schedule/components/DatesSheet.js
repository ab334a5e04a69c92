import { getMonthStart } from '@takkyu/core/common/dates.js';
import { MAX_SERIES_LENGTH } from '@takkyu/core/schedule/schemas.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import Divider from '../../../components/Divider';
import ErrorText from '../../../components/ErrorText';
import Row from '../../../components/Row';
import Sheet from '../../../components/Sheet';
import { spacing } from '../../../theme/tokens';
import { useToday } from '../../../utils/useClock';
import DotGrid, { MAX_DOT_GRID_HEIGHT } from '../calendar/DotGrid';
import MonthStepper from '../calendar/MonthStepper';
import { repeatWeekly } from '../eventForm';
import { useMonthEvents } from '../queries';

const toggleDay = (days, day) =>
  days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort();

/** While `isWeekly`, the tapped `day` is the end of the weekly repeat. */
const applyDayPress = ({ days, isWeekly }, day) => {
  const nextDays = isWeekly ? repeatWeekly(days, day) : toggleDay(days, day);
  if (nextDays.length > MAX_SERIES_LENGTH)
    return { days, isWeekly, rejectedCount: nextDays.length };
  return { days: nextDays, isWeekly: false };
};

/** Picks days on a month grid. `onClose` receives them, however the sheet is closed. */
const DatesSheet = ({ calendarId, initialDays, onClose }) => {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(initialDays[0]));
  const [{ days, isWeekly, rejectedCount }, setSelection] = useState({
    days: initialDays,
    isWeekly: false,
  });
  const events = useMonthEvents(month).data ?? [];
  const pressDay = useCallback(
    (day) => setSelection((selection) => applyDayPress(selection, day)),
    [],
  );

  return (
    <Sheet title={t('schedule.series.chooseDates')} onClose={() => onClose(days)}>
      <MonthStepper month={month} onChange={setMonth} />
      <ScrollView contentContainerStyle={styles.grid}>
        <DotGrid
          day={month}
          today={today}
          checkedDays={days}
          events={events.filter((event) => event.calendarId === calendarId)}
          onDayPress={pressDay}
        />
      </ScrollView>
      <Divider />
      <Column gap="xs" style={styles.footer}>
        <Row spread wrap style={styles.status}>
          <AppText aria-live="polite" variant="label" scaling="compact">
            {t('schedule.series.dateCount', { count: days.length })}
          </AppText>
          <Chip
            role="checkbox"
            aria-checked={isWeekly}
            selected={isWeekly}
            disabled={days.length === 0}
            muted={days.length === 0}
            icon="repeat"
            accessibilityHint={isWeekly ? t('schedule.series.weeklyHint') : undefined}
            label={t('schedule.series.weekly')}
            onPress={() => setSelection({ days, isWeekly: !isWeekly })}
          />
        </Row>
        <ErrorText
          scaling="compact"
          message={
            rejectedCount &&
            t('schedule.series.tooMany', { total: rejectedCount, max: MAX_SERIES_LENGTH })
          }
        />
        <Button
          label={isWeekly ? t('schedule.series.weeklyHint') : t('common.done')}
          disabled={isWeekly || days.length === 0}
          onPress={() => onClose(days)}
        />
      </Column>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Room for six weeks, so that the month arrows stay in place from one month to the next.
  grid: { minHeight: MAX_DOT_GRID_HEIGHT },
  status: { gap: 0, columnGap: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default DatesSheet;
