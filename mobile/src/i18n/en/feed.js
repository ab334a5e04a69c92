export default {
  title: 'Calendar link',
  hint: 'Your events in Google or Apple Calendar',
  empty: {
    title: 'One calendar for everything',
    message:
      'A private link shows your team and personal events in Google or Apple Calendar, and keeps them up to date.',
  },
  create: 'Create private link',
  link: 'Your private link',
  privacy: 'Anyone with this link can read your events. Keep it to yourself.',
  share: 'Copy or send link',
  addToApple: 'Add to Apple Calendar',
  vendors: {
    apple: {
      title: 'Apple Calendar',
      steps:
        'Open Calendars, tap Add Calendar, then Add Subscription Calendar, and paste the link.',
    },
    google: {
      title: 'Google Calendar',
      steps: 'On a computer, click + beside Other calendars, then From URL, and paste the link.',
    },
  },
  delay: 'A change can take up to a day to appear there. Check this app for late changes.',
  renew: 'Make a new link',
  revoke: 'Turn off link',
  revokeTitle: 'Stop the current link?',
  revokeMessage: 'Calendars that use it will no longer be updated.',
};
