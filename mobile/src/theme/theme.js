import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { getTextScales, isLargeText } from './textScales';
import { fontFamilies, palettes } from './tokens';

export const ThemeContext = createContext(null);

export const createTheme = ({ colorScheme, language, width, fontScale }) => ({
  colorScheme,
  colors: palettes[colorScheme],
  fonts: fontFamilies[language],
  textScales: getTextScales({ width, fontScale }),
  hasLargeText: isLargeText({ width, fontScale }),
});

export const useTheme = () => useContext(ThemeContext);

/** Returns a hook for the StyleSheet from `getStyles(theme)`, which is built once per theme. */
export const createStylesHook = (getStyles) => {
  const stylesByTheme = new WeakMap();
  const useStyles = () => {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, StyleSheet.create(getStyles(theme)));
    return stylesByTheme.get(theme);
  };
  return useStyles;
};
