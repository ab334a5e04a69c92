import { Text } from 'react-native';
import { createStylesHook, useTheme } from '../theme/theme';
import { fontSizes } from '../theme/tokens';

const DEFAULT_SCALINGS = { hero: 'grid', cell: 'grid', figure: 'compact', title: 'compact' };

/** `color` is a theme colour name. `scaling` names the limit in the theme's `textScales`. */
const AppText = ({
  variant = 'body',
  color = 'text',
  scaling = DEFAULT_SCALINGS[variant] ?? 'body',
  centered,
  style,
  ...textProps
}) => {
  const { colors, textScales } = useTheme();
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={textScales[scaling]}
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
