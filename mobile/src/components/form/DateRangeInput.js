import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import Row from '../Row';
import DateTimeInput from './DateTimeInput';

// In points at text scale 1. A narrower input breaks its date.
const MIN_INPUT_WIDTH = 195;

/** `value` is the inclusive `{from, to}`. Moving one bound past the other moves both. */
const DateRangeInput = ({ value: { from, to }, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row wrap>
      <View style={styles.input}>
        <DateTimeInput
          label={t('common.from')}
          dayStyle="weekdayMonthDay_withYear"
          value={from}
          onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        />
      </View>
      <View style={styles.input}>
        <DateTimeInput
          label={t('common.to')}
          dayStyle="weekdayMonthDay_withYear"
          value={to}
          onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
        />
      </View>
    </Row>
  );
};

const useStyles = createStylesHook(({ textScales }) => ({
  input: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_INPUT_WIDTH * textScales.body },
}));

export default DateRangeInput;
