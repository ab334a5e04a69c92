import { createStylesHook } from '../../theme/theme';

/** The look of a cancelled event. `block` replaces its calendar's colour. */
export const useCancelledStyles = createStylesHook(({ colors }) => ({
  text: { color: colors.secondary, textDecorationLine: 'line-through' },
  block: { backgroundColor: colors.raised },
}));
