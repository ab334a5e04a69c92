import { useEffect, useRef } from 'react';
import { TextInput } from 'react-native';
import { useInputBoxStyles } from '../../../components/form/InputFrame';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { fontSizes } from '../../../theme/tokens';

/**
 * One side's points. Unless `isTyping`, a tap selects it for the pad and opens no keyboard. The
 * input is controlled, because iOS restores `defaultValue` when `isWinner` changes the text colour.
 */
const ScoreBox = ({ value, isActive, isTyping, isWinner, isInvalid, onChange, ...inputProps }) => {
  const { colorScheme, colors, textScales } = useTheme();
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const inputRef = useRef(null);

  useEffect(() => {
    if (isActive && isTyping) inputRef.current.focus();
  }, [isActive, isTyping]);

  return (
    <TextInput
      ref={inputRef}
      value={value}
      onChangeText={onChange}
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accentText}
      keyboardType="number-pad"
      showSoftInputOnFocus={isTyping}
      selectTextOnFocus={isTyping}
      caretHidden={!isTyping}
      maxFontSizeMultiplier={textScales.compact}
      style={[
        boxStyles.box,
        styles.input,
        value === '' && !isTyping && styles.placeholder,
        isWinner && styles.winner,
        isActive && [boxStyles.focused, styles.active],
        isInvalid && boxStyles.invalid,
      ]}
      {...inputProps}
    />
  );
};

const useStyles = createStylesHook(({ colors, fonts }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.figure,
    fontSize: fontSizes.xl,
    textAlign: 'center',
  },
  placeholder: { fontFamily: fonts.medium, fontSize: fontSizes.sm },
  winner: { color: colors.accentText },
  active: { borderWidth: 2 },
}));

export default ScoreBox;
