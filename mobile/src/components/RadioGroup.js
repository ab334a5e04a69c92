import { View } from 'react-native';
import ColorDot from './ColorDot';
import RadioRow from './RadioRow';

/** `options` is a list of `{value, label, hint?, dotColor?}`. */
const RadioGroup = ({ label, options, value, onChange, onSelectedLayout }) => (
  <View role="radiogroup" aria-label={label}>
    {options.map((option) => (
      <RadioRow
        key={String(option.value)}
        leading={option.dotColor && <ColorDot color={option.dotColor} />}
        title={option.label}
        subtitle={option.hint}
        selected={option.value === value}
        onLayout={option.value === value ? onSelectedLayout : undefined}
        onPress={() => onChange(option.value)}
      />
    ))}
  </View>
);

export default RadioGroup;
