import { toLocalDate, toLocalDay, toLocalTime } from '@takkyu/core/common/dates.js';
import { useState } from 'react';
import { useFormat } from '../../i18n/useFormat';
import DateTimePicker from './DateTimePicker';
import PickerButton from './PickerButton';

// The time picker needs a Date. No zone has a daylight saving transition on this day.
const TIME_PICKER_DAY = '2001-01-01';

const MODES = {
  date: { icon: 'calendar', toDate: toLocalDate, fromDate: toLocalDay },
  time: {
    icon: 'clock-outline',
    toDate: (time) => toLocalDate(TIME_PICKER_DAY, time),
    fromDate: toLocalTime,
  },
};

/** `value` is YYYY-MM-DD in "date" mode and HH:MM in "time" mode. */
const DateTimeInput = ({
  mode = 'date',
  dayStyle = 'weekdayMonthDay',
  value,
  onChange,
  ...frameProps
}) => {
  const { formatDay } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, toDate, fromDate } = MODES[mode];

  const confirmDate = (date) => {
    setIsOpen(false);
    onChange(fromDate(date));
  };

  return (
    <>
      <PickerButton
        {...frameProps}
        valueText={mode === 'date' ? formatDay(value, dayStyle) : value}
        icon={icon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          label={frameProps.label}
          mode={mode}
          initialDate={toDate(value)}
          onConfirm={confirmDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default DateTimeInput;
