export default {
  title: 'Notices',
  new: 'New',
  channelName: 'Reminders and messages',
  backlogTitle: '{{total}} new notices',
  messageFrom: 'Message from {{name}}',
  newMessage: 'New message',
  empty: {
    title: 'No notices yet',
    message: 'New team events, changes of time or place, and unpaid fees will appear here.',
  },
  summary: { on: 'On · {{leadTime}}', off: 'Off', denied: 'Off in your phone’s settings' },
  lead: {
    days_one: '{{count}} day before',
    days_other: '{{count}} days before',
    hours_one: '{{count}} hour before',
    hours_other: '{{count}} hours before',
    minutes_one: '{{count}} minute before',
    minutes_other: '{{count}} minutes before',
  },
  settings: {
    title: 'Notification settings',
    master: 'Receive notifications',
    masterHint: 'Events, fees and messages. The bell and unread badges work even when this is off.',
    leadTime: 'Event reminder',
    leadTimeHint:
      'All-day events remind you at {{time}} the evening before. Events you answered No to stay quiet.',
    unpaid: 'Unpaid fee reminder',
    unpaidHint: 'Every Monday morning while you have something to pay',
  },
  permission: {
    message:
      'Reminders and messages cannot appear outside the app. The bell and unread badges still work.',
    denied: { title: 'Notifications are off on this phone', action: 'Open phone settings' },
    undetermined: { title: 'This phone needs your permission', action: 'Allow notifications' },
  },
  email: {
    label: 'Email what I miss',
    hint: 'Notices and messages still unread after {{minutes}} minutes. Message text is never included.',
    confirmed: 'Emails go to {{email}}.',
    unconfirmed: 'No email is sent until you confirm {{email}}.',
    sendCode: 'Send me a code',
    offer: 'Get an email when you miss team news',
    acceptOffer: 'Set up',
    dismissOffer: 'Not now',
    title: 'Confirm your email',
    codePrompt:
      'We sent a code to {{email}}. Enter it within {{minutes}} minutes. If it does not arrive, check your spam folder.',
    submit: 'Confirm',
    done: 'Your email address is confirmed.',
  },
};
