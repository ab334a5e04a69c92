export default {
  title: '連絡事項',
  hint: '読むまで「予定」の上に表示',
  unreadCount_other: '連絡{{count}}件',
  markRead: '確認しました',
  archiveHint: '確認した連絡は、マイページのチームの画面で読み返せます。',
  new: '連絡を書く',
  text: 'チームへの連絡',
  textHint: '{{max}}文字まで。各メンバーが確認するまで「予定」の上に表示されます。',
  post: '全員に連絡する',
  readCount: '確認 {{readCount}}/{{recipientCount}}人',
  recipients: '確認の状況',
  read: '確認済',
  unread: '未確認',
  empty: {
    title: '連絡事項は\nまだありません',
    message: '管理者からの連絡は、各メンバーが確認するまで「予定」の上に表示されます。',
  },
  delete: {
    label: '連絡を削除',
    title: 'この連絡を削除しますか？',
    message: 'まだ読んでいない人も含め、全員の画面から消えます。',
  },
  errors: {
    tooManyAnnouncements: '連絡事項は{{max}}件までです。先に古いものを削除してください。',
  },
};
