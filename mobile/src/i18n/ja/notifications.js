export default {
  title: 'お知らせ',
  new: '新着',
  channelName: 'お知らせとメッセージ',
  backlogTitle: '新しいお知らせが{{total}}件あります',
  messageFrom: '{{name, honorific}}からのメッセージ',
  newMessage: '新着メッセージ',
  empty: {
    title: 'お知らせは\nまだありません',
    message: 'チームの新しい予定、日時や場所の変更、未払いのお知らせがここに届きます。',
  },
  summary: {
    on: 'オン・予定の{{leadTime}}',
    off: 'オフ',
    denied: 'スマホの設定でオフです',
  },
  lead: {
    days_other: '{{count}}日前',
    hours_other: '{{count}}時間前',
    minutes_other: '{{count}}分前',
  },
  settings: {
    title: '通知設定',
    offline: 'オフラインのため変更できません。',
    master: '通知を受け取る',
    masterHint: '予定・集金・メッセージの通知です。オフにしても、アプリの中では確認できます。',
    leadTime: '予定の通知',
    leadTimeHint: '終日の予定は前日の{{time}}にお知らせします。不参加と答えた予定は通知しません。',
    unpaid: '未払いの通知',
    unpaidHint: '未払いがある間、毎週月曜の朝にお知らせします',
  },
  permission: {
    message:
      'このままでは予定やメッセージの通知が届きません。アプリの中のお知らせと未読の件数は表示されます。',
    denied: { title: 'スマホの通知がオフです', action: '設定を開く' },
    undetermined: { title: '通知には許可が必要です', action: '通知を許可する' },
  },
  email: {
    label: '見逃しをメールで受け取る',
    hint: '{{minutes}}分たっても未読のとき、メールでお知らせします。メッセージの本文は載せません。',
    confirmed: '{{email}} に届きます。',
    unconfirmed: '{{email}} の確認が済むまで、メールは届きません。',
    sendCode: '確認コードを送る',
    offer: 'お知らせの見逃し防止に',
    acceptOffer: 'メール通知を設定',
    dismissOffer: 'あとで',
    title: 'メールアドレスの確認',
    codePrompt: '{{email}} に確認コードを送りました。',
    codeHint:
      '{{minutes}}分以内に入力してください。届かないときは迷惑メールフォルダもご確認ください。',
    submit: '確認する',
    done: 'メールアドレスを確認しました',
  },
};
