import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DateTimeInput from '../../../components/form/DateTimeInput';
import InputFrame from '../../../components/form/InputFrame';
import Row from '../../../components/Row';
import { joinDateTime, splitDateTime } from '../eventForm';

/** `value` is YYYY-MM-DDTHH:MM. `labelsKey` names the texts `{label, date, time}`. */
const DayAndTimeInput = ({ labelsKey, hideLabel, hasTime = true, error, value, onChange }) => {
  const { t } = useTranslation();
  const [day, time] = splitDateTime(value);
  return (
    <InputFrame label={t(`${labelsKey}.label`)} hideLabel={hideLabel} error={error}>
      <Row>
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
      </Row>
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  date: { flex: 3 },
  time: { flex: 2 },
});

export default DayAndTimeInput;
