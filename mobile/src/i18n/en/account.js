export default {
  title: 'Me',
  teams: 'Teams',
  settings: 'Settings',
  display: 'Language and appearance',
  language: 'Language',
  appearance: 'Appearance',
  appearances: { dark: 'Dark', light: 'Light', system: 'Same as phone' },
  phoneLanguage: 'Phone’s language',
  privacy: 'Account and privacy',
  signedInAs: 'Signed in as',
};
