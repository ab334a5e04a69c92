import { useEffect, useRef } from 'react';
import { useInputBoxStyles } from '../../../components/form/InputFrame';
import UncontrolledTextInput from '../../../components/form/UncontrolledTextInput';
import { createStylesHook } from '../../../theme/theme';
import { COMPACT_FONT_SCALE, fontSizes } from '../../../theme/tokens';

/** One side's points. Unless `isTyping`, a tap selects it for the pad and opens no keyboard. */
const ScoreBox = ({ isActive, isTyping, isWinner, isInvalid, ...inputProps }) => {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const inputRef = useRef(null);

  useEffect(() => {
    if (isActive && isTyping) inputRef.current.focus();
  }, [isActive, isTyping]);

  return (
    <UncontrolledTextInput
      inputRef={inputRef}
      keyboardType="number-pad"
      showSoftInputOnFocus={isTyping}
      selectTextOnFocus={isTyping}
      caretHidden={!isTyping}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={[
        boxStyles.box,
        styles.input,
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
  winner: { color: colors.accentText },
  active: { borderWidth: 2 },
}));

export default ScoreBox;
