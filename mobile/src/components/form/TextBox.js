import { useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { fontSizes, spacing } from '../../theme/tokens';
import InputFrame, { useInputBoxStyles } from './InputFrame';
import UncontrolledTextInput from './UncontrolledTextInput';

const TextBox = ({ label, hideLabel, hint, error, trailing, onBlur, style, ...inputProps }) => {
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <InputFrame label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[boxStyles.box, isFocused && boxStyles.focused, error && boxStyles.invalid]}>
        <UncontrolledTextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </InputFrame>
  );
};

const useStyles = createStylesHook(({ colors, fonts }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: fontSizes.md,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
}));

export default TextBox;
