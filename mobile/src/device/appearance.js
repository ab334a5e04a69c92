import { Appearance } from 'react-native';

/** Applies "dark", "light" or "system" to native UI such as the date dialog and the share sheet. */
export const setAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
