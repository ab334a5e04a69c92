import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../services/context';
import { useTheme } from '../../theme/theme';
import Button from '../Button';
import Column from '../Column';
import ScrollBody from '../ScrollBody';
import Sheet from '../Sheet';

/** The system date or time picker, open while mounted. `onConfirm` receives a Date. */
const DateTimePicker = ({ label, mode, initialDate, onConfirm, onClose }) => {
  const { t, i18n } = useTranslation();
  const { colorScheme, colors } = useTheme();
  const { presentation, Picker } = useDevice().dateTimePicker;
  const [date, setDate] = useState(initialDate);
  const pickerProps = {
    label,
    mode,
    value: date,
    language: i18n.language,
    colorScheme,
    accentColor: colors.accentText,
    onDismiss: onClose,
  };

  if (presentation === 'dialog') return <Picker {...pickerProps} onChange={onConfirm} />;
  return (
    <Sheet title={label} onClose={onClose}>
      <ScrollBody>
        <Column centered>
          <Picker {...pickerProps} onChange={setDate} />
        </Column>
        <Button label={t('common.done')} onPress={() => onConfirm(date)} />
      </ScrollBody>
    </Sheet>
  );
};

export default DateTimePicker;
