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
  privacyHint: 'Password, blocked players, your data',
  signedInAs: 'Signed in as',
  about: 'About this app',
  yourData: 'Your data',
  export: {
    title: 'Export my data',
    hint: 'Save or share it as one file',
    busy: 'Preparing the file…',
  },
  delete: {
    title: 'Delete account',
    deletedTitle: 'What is deleted',
    deleted:
      'Your profile, photo, answers, personal calendar, personal matches and the messages you sent. So is any team in which nobody else has an account.',
    keptTitle: 'What stays',
    kept: 'Team matches and payment records stay, under “Former member”. Reports about players stay too.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'This cannot be undone.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
  handOver: {
    title: 'Hand over your teams first',
    message:
      'You are the only admin of each team below. Make another member an admin, or delete the team.',
  },
  errors: { handOverTeams: 'Hand over or delete the teams where you are the only admin.' },
};
