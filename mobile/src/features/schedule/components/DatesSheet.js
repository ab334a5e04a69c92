import { getMonthStart } from '@takkyu/core/common/dates.js';
import { MAX_SERIES_LENGTH } from '@takkyu/core/schedule/schemas.js';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, spacing } from '../../../theme/tokens';
import { useToday } from '../../../utils/useClock';
import CheckboxCell from '../calendar/CheckboxCell';
import MonthGrid from '../calendar/MonthGrid';
import { WEEKDAY_LABELS_HEIGHT } from '../calendar/WeekdayLabels';
import { repeatWeekly } from '../eventForm';
import { useMonthEvents } from '../queries';

const toggleDay = (days, day) =>
  days.includes(day) ? days.filter((other) => other !== day) : [...days, day].sort();

/** While `isWeekly`, the tapped `day` is the end of the weekly repeat. */
const applyDayPress = ({ days, isWeekly }, day) => {
  const nextDays = isWeekly ? repeatWeekly(days, day) : toggleDay(days, day);
  const isOverLimit = nextDays.length > MAX_SERIES_LENGTH;
  return isOverLimit ? { days, isWeekly, isOverLimit } : { days: nextDays, isWeekly: false };
};

/** Picks days on a month grid. `onClose` receives them, however the sheet is closed. */
const DatesSheet = ({ calendarId, initialDays, onClose }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(getMonthStart(initialDays[0]));
  const [{ days, isWeekly, isOverLimit }, setSelection] = useState({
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
      <ScrollBody>
        <Row spread>
          <IconButton
            icon="chevron-left"
            label={t('calendar.previous.month')}
            onPress={() => setMonth(getMonthStart(month, -1))}
          />
          <AppText variant="strong">{formatDay(month, 'yearMonth')}</AppText>
          <IconButton
            icon="chevron-right"
            label={t('calendar.next.month')}
            onPress={() => setMonth(getMonthStart(month, 1))}
          />
        </Row>
        <View style={styles.grid}>
          <MonthGrid
            day={month}
            today={today}
            checkedDays={days}
            events={events.filter((event) => event.calendarId === calendarId)}
            dayComponent={CheckboxCell}
            onDayPress={pressDay}
          />
        </View>
        <Row spread>
          <Column fill>
            <AppText aria-live="polite" variant="label" color={isWeekly ? 'accentText' : 'text'}>
              {isWeekly
                ? t('schedule.series.weeklyHint')
                : t('schedule.series.dateCount', { count: days.length })}
            </AppText>
          </Column>
          <Chip
            role="checkbox"
            aria-checked={isWeekly}
            selected={isWeekly}
            disabled={days.length === 0}
            muted={days.length === 0}
            icon="repeat"
            label={t('schedule.series.weekly')}
            onPress={() => setSelection({ days, isWeekly: !isWeekly })}
          />
        </Row>
      </ScrollBody>
      <Column gap="sm" style={styles.footer}>
        <ErrorText
          message={isOverLimit && t('schedule.series.tooMany', { max: MAX_SERIES_LENGTH })}
        />
        <Button
          label={t('common.done')}
          disabled={days.length === 0}
          onPress={() => onClose(days)}
        />
      </Column>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Room for six weeks, so that the month arrows stay in place from one month to the next.
  grid: { minHeight: WEEKDAY_LABELS_HEIGHT + 6 * sizes.touchTarget },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default DatesSheet;
