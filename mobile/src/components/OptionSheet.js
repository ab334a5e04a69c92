import { useRef } from 'react';
import RadioGroup from './RadioGroup';
import ScrollBody from './ScrollBody';
import Sheet from './Sheet';

const ROWS_ABOVE_SELECTED = 2.5;

/** A RadioGroup in a sheet that closes on selection. */
const OptionSheet = ({ title, options, value, onChange, onClose }) => {
  const scrollView = useRef(null);

  // The rows above the selected one show that the list also scrolls up.
  const scrollToSelected = ({ nativeEvent: { layout } }) =>
    scrollView.current?.scrollTo({
      y: Math.max(0, layout.y - ROWS_ABOVE_SELECTED * layout.height),
      animated: false,
    });

  const selectOption = (selectedValue) => {
    onClose();
    onChange(selectedValue);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollBody ref={scrollView}>
        <RadioGroup
          label={title}
          options={options}
          value={value}
          onChange={selectOption}
          onSelectedLayout={scrollToSelected}
        />
      </ScrollBody>
    </Sheet>
  );
};

export default OptionSheet;
