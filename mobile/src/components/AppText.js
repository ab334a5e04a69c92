import { Text } from 'react-native';
import { createStylesHook, useTheme } from '../theme/theme';
import { COMPACT_FONT_SCALE, fontSizes } from '../theme/tokens';

/** `color` is a theme colour name. `compact` caps the system text scale in fixed-size controls. */
const AppText = ({ variant = 'body', color = 'text', centered, compact, style, ...textProps }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={compact ? COMPACT_FONT_SCALE : undefined}
      style={[styles[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...textProps}
    />
  );
};

const defineVariant = (fontFamily, fontSize, lineHeightRatio = 1.4) => ({
  fontFamily,
  fontSize,
  lineHeight: Math.round(fontSize * lineHeightRatio),
  flexShrink: 1,
});

const useStyles = createStylesHook(({ fonts }) => ({
  hero: defineVariant(fonts.figure, fontSizes.hero, 1.25),
  figure: defineVariant(fonts.figure, fontSizes.xl, 1.25),
  smallFigure: defineVariant(fonts.figure, fontSizes.lg),
  title: defineVariant(fonts.bold, fontSizes.xl),
  heading: defineVariant(fonts.bold, fontSizes.lg),
  strong: defineVariant(fonts.bold, fontSizes.md),
  body: defineVariant(fonts.regular, fontSizes.md),
  label: defineVariant(fonts.semiBold, fontSizes.sm),
  detail: defineVariant(fonts.regular, fontSizes.sm),
  badge: defineVariant(fonts.bold, fontSizes.xs),
  caption: defineVariant(fonts.medium, fontSizes.xs),
  cell: defineVariant(fonts.semiBold, fontSizes.cell),
  centered: { textAlign: 'center' },
}));

export default AppText;
