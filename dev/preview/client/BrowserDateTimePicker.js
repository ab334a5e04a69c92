import { toLocalDate, toLocalDay, toLocalTime } from '@takkyu/core/common/dates.js';

const INPUT_STYLE = { padding: 12, fontSize: 24 };

const BrowserDateTimePicker = ({ mode, value, label, colorScheme, onChange }) => {
  const handleChange = ({ target: { value: text } }) => {
    if (text) onChange(mode === 'date' ? toLocalDate(text) : toLocalDate(toLocalDay(value), text));
  };
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={mode === 'date' ? toLocalDay(value) : toLocalTime(value)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  );
};

export default BrowserDateTimePicker;
