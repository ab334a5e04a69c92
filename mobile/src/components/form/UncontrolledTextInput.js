import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { useTheme } from '../../theme/theme';

/**
 * A TextInput that never writes typed text back to the native view, because that breaks Japanese
 * IME composition on iOS. Only a `value` that the user did not type replaces the text.
 */
const UncontrolledTextInput = ({ value, onChange, inputRef, ...textInputProps }) => {
  const { colorScheme, colors, textScales } = useTheme();
  const { fontScale } = useWindowDimensions();
  const nativeInput = useRef(null);
  const typedText = useRef(value);
  const [initial, setInitial] = useState({ text: value, revision: 0 });

  // iOS restores `defaultValue` when the text colour or scale changes, so it must be up to date.
  const textStyleKey = `${colorScheme}/${fontScale}/${textScales.body}`;
  const [previousTextStyleKey, setPreviousTextStyleKey] = useState(textStyleKey);
  if (textStyleKey !== previousTextStyleKey) {
    setPreviousTextStyleKey(textStyleKey);
    setInitial({ ...initial, text: value });
  }

  useImperativeHandle(inputRef, () => ({ focus: () => nativeInput.current?.focus() }), []);

  useLayoutEffect(() => {
    if (value === typedText.current) return;
    typedText.current = value;
    // Clearing keeps the focus. Any other text needs a remount.
    if (value === '') nativeInput.current.clear();
    else setInitial(({ revision }) => ({ text: value, revision: revision + 1 }));
  }, [value]);

  const handleChangeText = (text) => {
    typedText.current = text;
    onChange(text);
  };

  return (
    <TextInput
      key={initial.revision}
      ref={nativeInput}
      defaultValue={initial.text}
      onChangeText={handleChangeText}
      maxFontSizeMultiplier={textScales.body}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accentText}
      {...textInputProps}
    />
  );
};

export default UncontrolledTextInput;
