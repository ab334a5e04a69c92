import InputFrame from './InputFrame';
import SegmentedControl from '../SegmentedControl';

/** An input for `Field`. `getLabel(option)` names each of `options`. */
const SegmentedInput = ({ options, getLabel, value, onChange, ...frameProps }) => (
  <InputFrame {...frameProps}>
    <SegmentedControl
      label={frameProps.label}
      options={options.map((option) => ({ value: option, label: getLabel(option) }))}
      value={value}
      // A tap on the selected option must not reset the values that depend on it.
      onChange={(option) => option !== value && onChange(option)}
    />
  </InputFrame>
);

export default SegmentedInput;
