import { DefaultTheme } from 'react-native-paper';
import { fontSizes } from './tokens';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it bundles every component.
export const toPaperTheme = ({ colorScheme, colors, fonts }) => ({
  ...DefaultTheme,
  dark: colorScheme === 'dark',
  fonts: { ...DefaultTheme.fonts, labelLarge: { fontFamily: fonts.bold, fontSize: fontSizes.md } },
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accentText,
    surface: colors.card,
    onSurface: colors.text,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
    inversePrimary: colors.page,
    backdrop: colors.backdrop,
  },
});

export const toNavigationTheme = ({ colorScheme, colors, fonts }) => ({
  dark: colorScheme === 'dark',
  colors: {
    primary: colors.accentText,
    background: colors.page,
    card: colors.card,
    text: colors.text,
    border: colors.hairline,
    notification: colors.alert,
  },
  fonts: {
    regular: { fontFamily: fonts.regular },
    medium: { fontFamily: fonts.medium },
    bold: { fontFamily: fonts.semiBold },
    heavy: { fontFamily: fonts.bold },
  },
});
