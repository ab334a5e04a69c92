import { createStylesHook } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import AppText from '../AppText';
import Column from '../Column';
import ErrorText from '../ErrorText';

/** The label above an input, and its error or hint beneath. */
const InputFrame = ({ label, hideLabel, hint, error, children }) => (
  <Column gap="xs">
    {!hideLabel && (
      <AppText aria-hidden variant="detail" color="secondary">
        {label}
      </AppText>
    )}
    {children}
    <ErrorText message={error} />
    {hint && !error ? (
      <AppText variant="caption" color="secondary">
        {hint}
      </AppText>
    ) : null}
  </Column>
);

export const useInputBoxStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.bad },
}));

export default InputFrame;
