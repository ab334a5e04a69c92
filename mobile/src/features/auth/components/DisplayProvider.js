import { useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import Column from '../../../components/Column';
import { createI18n } from '../../../i18n/createI18n';
import { createFormatters, FormatContext } from '../../../i18n/useFormat';
import { useDevice } from '../../../services/context';
import { toPaperTheme } from '../../../theme/libraryThemes';
import { createTheme, ThemeContext } from '../../../theme/theme';
import { selectDisplay, selectLanguage } from '../displaySlice';

/** Provides the translations and the theme for the selected language and appearance. */
const DisplayProvider = ({ children }) => {
  const device = useDevice();
  const locale = device.getLocale();
  const language = useSelector((state) => selectLanguage(state, locale));
  const { appearance } = useSelector(selectDisplay);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const { width, fontScale } = useWindowDimensions();

  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters(i18n.getFixedT(language), language),
    [i18n, language],
  );
  const theme = useMemo(
    () => createTheme({ colorScheme, language, width, fontScale }),
    [colorScheme, language, width, fontScale],
  );
  const paperTheme = useMemo(() => toPaperTheme(theme), [theme]);

  useEffect(() => {
    device.setAppearance(appearance);
  }, [appearance, device]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formatters}>
        <ThemeContext value={theme}>
          <PaperProvider theme={paperTheme}>
            <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
            <Column fill style={{ backgroundColor: theme.colors.page }}>
              {children}
            </Column>
          </PaperProvider>
        </ThemeContext>
      </FormatContext>
    </I18nextProvider>
  );
};

export default DisplayProvider;
