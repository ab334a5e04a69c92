export default {
  operator: 'Operator',
  contact: 'Contact',
  terms: {
    title: 'Terms of use',
    service: {
      heading: 'The service',
      body: 'Takkyu Biyori keeps schedules, attendance, fees, matches and messages for table tennis teams and players. By creating an account you agree to these terms.',
    },
    account: {
      heading: 'Your account',
      body: 'Use your own email address and keep your password to yourself. If you are under 18, ask a parent or guardian first. What you write and upload stays yours.',
    },
    conduct: {
      heading: 'Respect other players',
      body: 'Harassment, spam, impersonation and unlawful or obscene content are not allowed. You can block or report a player from their profile or your conversation.',
    },
    fees: {
      heading: 'Fees',
      body: 'The app records who has paid. It takes no payments and holds no money. Ask your team about any amount.',
    },
    availability: {
      heading: 'Availability',
      body: 'The service may be interrupted, and a reminder may arrive late or not at all. Anything marked Pending has not reached anyone yet.',
    },
    leaving: {
      heading: 'Leaving',
      body: 'You can delete your account under Me, Account and privacy. A team’s last admin hands the team over or deletes it first.',
    },
  },
  privacy: {
    title: 'Privacy',
    stored: {
      heading: 'What is stored',
      body: 'The server stores your email address, your password in a form that cannot be read back, and what you enter: profile, photo, settings, teams, events, answers, fees, matches and messages.\n\nIt also uses your IP address for logs and to limit abuse. There are no ads and no tracking.',
    },
    visibility: {
      heading: 'Who sees it',
      body: 'Teammates see your profile, answers and team matches. Admins and treasurers also see your payments. People you have a conversation with see your profile; anyone else does only if you turn on Discoverable.\n\nNo other player sees your email address, personal calendar or personal matches.\n\nMessages are not end-to-end encrypted, and the server’s operator can access stored data.',
    },
    email: {
      heading: 'Email',
      body: 'We mail you a code when you ask for one. Notices that you have not seen are mailed only once you have confirmed your address, and never include the text of a message. You can turn them off in Notification settings.',
    },
    crashes: {
      heading: 'Crash reports',
      body: 'When the app fails, it may send a report to Google’s Firebase Crashlytics: the type of error, where in the code it happened, the phone model, system version and an installation identifier. If the app closes unexpectedly, the error’s message is included too. We attach no name, email address or account id.',
    },
    phone: {
      heading: 'On your phone',
      body: 'The app keeps a copy of your data for use offline. Signing out deletes it. When you leave a team, that team’s data is deleted as soon as the app is online.',
    },
    reports: {
      heading: 'Reports about players',
      body: 'A report keeps a copy of the reported profile and of the conversation’s latest messages, for the operator to review. It stays even if either person deletes their account.',
    },
    deletion: {
      heading: 'Export and deletion',
      body: 'Under Me, Account and privacy, you can export your data or delete your account.\n\nDeleting removes your email address, profile, photo, answers, personal calendar, personal matches and sent messages. The messages leave other people’s phones when their app next connects.\n\nTeam events, team matches and payment records stay with their notes, and show you as “Former member”.',
    },
  },
};
