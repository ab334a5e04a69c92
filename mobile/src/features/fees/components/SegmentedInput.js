import InputFrame from '../../../components/form/InputFrame';
import SegmentedControl from '../../../components/SegmentedControl';

/** An input for `Field`. `getLabel(option)` names each of `options`. */
const SegmentedInput = ({ options, getLabel, value, onChange, ...frameProps }) => (
  <InputFrame {...frameProps}>
    <SegmentedControl
      label={frameProps.label}
      options={options.map((option) => ({ value: option, label: getLabel(option) }))}
      value={value}
      onChange={onChange}
    />
  </InputFrame>
);

export default SegmentedInput;
