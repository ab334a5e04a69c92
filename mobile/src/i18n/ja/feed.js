export default {
  title: 'カレンダー連携',
  hint: 'GoogleやiPhoneのカレンダーに表示',
  empty: {
    title: '予定をひとつに',
    message:
      '専用リンクを登録すると、チームと個人の予定がGoogleやiPhoneのカレンダーに自動で反映されます。',
  },
  create: '専用リンクを作る',
  link: 'あなた専用のリンク',
  privacy: 'リンクを知っている人は誰でも予定を見られます。ほかの人には教えないでください。',
  share: 'コピー・送信',
  addToApple: 'iPhoneのカレンダーに追加',
  vendors: {
    apple: {
      title: 'iPhoneのカレンダー',
      steps: '「カレンダーを追加」から「照会カレンダーを追加」を選び、リンクを貼り付けます。',
    },
    google: {
      title: 'Googleカレンダー',
      steps: 'パソコンで「他のカレンダー」の＋から「URLで追加」を選び、リンクを貼り付けます。',
    },
  },
  delay: '反映まで1日ほどかかることがあります。直前の変更はこのアプリで確認してください。',
  renew: '新しいリンクを作る',
  revoke: '連携をやめる',
  revokeTitle: '今のリンクを無効にしますか？',
  revokeMessage: 'このリンクを登録したカレンダーは更新されなくなります。',
};
