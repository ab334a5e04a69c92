import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import DateTimeInput from '../../../components/form/DateTimeInput';
import InputFrame from '../../../components/form/InputFrame';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { joinDateTime, splitDateTime } from '../eventForm';

/** `value` is YYYY-MM-DDTHH:MM. `labelsKey` names the texts `{label, date, time}`. */
const DayAndTimeInput = ({ labelsKey, hideLabel, hasTime = true, error, value, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [day, time] = splitDateTime(value);
  return (
    <InputFrame label={t(`${labelsKey}.label`)} hideLabel={hideLabel} error={error}>
      <View style={styles.inputs}>
        <View style={styles.date}>
          <DateTimeInput
            label={t(`${labelsKey}.date`)}
            hideLabel
            value={day}
            onChange={(newDay) => onChange(joinDateTime(newDay, time))}
          />
        </View>
        {hasTime && (
          <View style={styles.time}>
            <DateTimeInput
              mode="time"
              label={t(`${labelsKey}.time`)}
              hideLabel
              value={time}
              onChange={(newTime) => onChange(joinDateTime(day, newTime))}
            />
          </View>
        )}
      </View>
    </InputFrame>
  );
};

const useStyles = createStylesHook(({ hasLargeText }) => ({
  inputs: { flexDirection: hasLargeText ? 'column' : 'row', gap: spacing.sm },
  date: hasLargeText ? {} : { flex: 3 },
  time: hasLargeText ? {} : { flex: 2 },
}));

export default DayAndTimeInput;
