import { createTheme, ThemeContext } from '../../mobile/src/theme/theme';

const DEFAULT_DISPLAY = { colorScheme: 'dark', language: 'en', width: 390, fontScale: 1 };

/** Provides a theme to a component that is tested without the app. */
const TestThemeProvider = ({ children, ...display }) => (
  <ThemeContext value={createTheme({ ...DEFAULT_DISPLAY, ...display })}>{children}</ThemeContext>
);

export default TestThemeProvider;
