import { startLanguageSync } from './languageSync';
import ProfileEditorScreen from './screens/ProfileEditorScreen';

export const profile = {
  screens: { ProfileEditor: ProfileEditorScreen },
  startService: startLanguageSync,
};
