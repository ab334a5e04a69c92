export default {
  title: 'Announcements',
  hint: 'Pinned on Schedule until read',
  unreadCount_one: 'Announcement',
  unreadCount_other: '{{count}} announcements',
  markRead: 'Mark as read',
  archiveHint: 'You can read announcements again on your team’s page, under Me.',
  new: 'New announcement',
  text: 'Message to the team',
  textHint:
    'Up to {{max}} characters. It stays on top of each member’s Schedule until they read it.',
  post: 'Pin for everyone',
  readCount: 'Read by {{readCount}} of {{recipientCount}}',
  recipients: 'Who has read it',
  read: 'Read',
  unread: 'Not yet',
  empty: {
    title: 'No announcements',
    message: 'An admin’s announcement stays on top of each member’s Schedule until they read it.',
  },
  delete: {
    label: 'Delete announcement',
    title: 'Delete this announcement?',
    message: 'It disappears for everyone, including those who have not read it.',
  },
  errors: {
    tooManyAnnouncements: 'A team can have at most {{max}} announcements. Delete an old one first.',
  },
};
