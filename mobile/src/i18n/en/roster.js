export default {
  noAccount: 'No app',
  name: 'Name',
  rename: 'Change name',
  add: {
    title: 'Add members by name',
    hint: 'For those without the app',
    message: 'These members count in attendance, fees and rankings, and an admin answers for them.',
    names: 'Names',
    namesHint: 'One name a line. You can paste from a spreadsheet or a chat.',
    invalidNames: 'Correct the names marked in the preview.',
    columns: 'Which columns make the name?',
    preview: 'Preview',
    sameNameHint: 'If two people share a name, tell them apart, such as “Sato (Urawa)”.',
    submitEmpty: 'Add members',
    submit_one: 'Add {{count}} member',
    submit_other: 'Add {{count}} members',
    done_one: 'Added {{count}} member.',
    done_other: 'Added {{count}} members.',
  },
  statuses: {
    duplicate: 'Listed twice. Added once.',
    inTeam: 'Already in the team',
  },
  link: {
    title: 'Link to an account',
    hint: 'Once they use the app',
    message: 'Which account belongs to {{name}}?',
    notListedHint: 'Not listed? They need to join with an invite code first.',
    joined: 'Joined {{date}}',
    submit: 'Link',
    confirmTitle: 'Link {{name}} to {{accountName}}?',
    confirmMessage:
      'They become one member, with all answers, payments and matches. This cannot be undone.',
    confirm: 'Link and move history',
    done: 'The history now belongs to {{accountName}}.',
  },
  errors: {
    memberHasAccount: 'This member has their own account.',
    memberHasNoAccount: 'This member does not use the app.',
    memberNameTaken: 'Another member has that name.',
    sharedLeague:
      'Both are in one league on {{date}}. If they are the same person, delete that league first.',
    sharedMatch:
      'Both played in one match on {{date}}. If they are the same person, correct or delete that match first.',
  },
  fieldErrors: { noNames: 'Enter at least one name that is not in the team yet.' },
};
