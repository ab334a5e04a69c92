import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { fontSizes } from './tokens';

export const toPaperTheme = ({ colorScheme, colors, fonts }) => {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: { ...baseTheme.fonts, labelLarge: { fontFamily: fonts.bold, fontSize: fontSizes.md } },
    colors: {
      ...baseTheme.colors,
      primary: colors.accentText,
      surface: colors.card,
      onSurface: colors.text,
      inverseSurface: colors.text,
      inversePrimary: colors.page,
      backdrop: colors.backdrop,
    },
  };
};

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
