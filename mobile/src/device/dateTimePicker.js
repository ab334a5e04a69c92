import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

// UIDatePicker takes its clock and week from the locale: en_GB has 24 hours, en_US starts on Sunday.
const IOS_LOCALES = {
  date: { en: 'en_US', ja: 'ja_JP' },
  time: { en: 'en_GB', ja: 'ja_JP' },
};
const IOS_DISPLAYS = { date: 'inline', time: 'spinner' };

/**
 * Uses the imperative API because the library's component reopens the dialog, discarding the
 * selection, whenever a callback prop changes identity.
 */
const AndroidDialogPicker = ({ mode, value, onChange, onDismiss }) => {
  const getValue = useEffectEvent(() => value);
  const handleChange = useEffectEvent((date) => onChange(date));
  const handleDismiss = useEffectEvent(() => onDismiss());

  useEffect(() => {
    // The dismiss call in the cleanup also fires the library's onDismiss.
    let isActive = true;
    const handleClose = () => {
      if (isActive) handleDismiss();
    };

    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: true,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: handleClose,
      onError: handleClose,
    });

    return () => {
      isActive = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

const IosInlinePicker = ({ mode, value, language, colorScheme, accentColor, label, onChange }) => (
  <DateTimePicker
    mode={mode}
    value={value}
    display={IOS_DISPLAYS[mode]}
    locale={IOS_LOCALES[mode][language]}
    themeVariant={colorScheme}
    accentColor={accentColor}
    accessibilityLabel={label}
    onValueChange={(_event, date) => onChange(date)}
    style={styles.inlinePicker}
  />
);

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});

export const getDateTimePicker = () =>
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDialogPicker }
    : { presentation: 'inline', Picker: IosInlinePicker };
