import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import InputFrame from '../../../components/form/InputFrame';
import Row from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { useScheduleLabels } from '../useScheduleLabels';

const CalendarInput = ({ calendars, hint, error, value, onChange }) => {
  const { t } = useTranslation();
  const { getCalendarName } = useScheduleLabels();
  return (
    <InputFrame hideLabel hint={hint} error={error}>
      <Row role="radiogroup" aria-label={t('schedule.editor.calendar')} wrap style={styles.chips}>
        {calendars.map((calendar) => (
          <Chip
            key={calendar.id}
            role="radio"
            aria-checked={calendar.id === value}
            selected={calendar.id === value}
            label={getCalendarName(calendar)}
            dotColor={calendar.color}
            onPress={() => onChange(calendar.id)}
          />
        ))}
      </Row>
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  chips: { gap: 0, columnGap: spacing.sm },
});

export default CalendarInput;
