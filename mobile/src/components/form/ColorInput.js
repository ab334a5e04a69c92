import { CALENDAR_COLORS } from '@takkyu/core/common/colors.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import Icon from '../Icon';
import Touchable from '../Touchable';
import InputFrame from './InputFrame';

const ColorInput = ({ label, hideLabel, hint, error, value, onChange }) => {
  const { t } = useTranslation();
  return (
    <InputFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {Object.entries(CALENDAR_COLORS).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`common.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon name="check-bold" color="onAccent" />}
            </View>
          </Touchable>
        ))}
      </View>
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4 },
  cell: { width: '25%', padding: 4 },
  swatch: { height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: radii.sm },
});

export default ColorInput;
