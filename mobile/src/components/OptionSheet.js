import RadioGroup from './RadioGroup';
import ScrollBody from './ScrollBody';
import Sheet from './Sheet';

/** A RadioGroup in a sheet that closes on selection. */
const OptionSheet = ({ title, options, value, onChange, onClose }) => {
  const selectOption = (selectedValue) => {
    onClose();
    onChange(selectedValue);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollBody>
        <RadioGroup label={title} options={options} value={value} onChange={selectOption} />
      </ScrollBody>
    </Sheet>
  );
};

export default OptionSheet;
