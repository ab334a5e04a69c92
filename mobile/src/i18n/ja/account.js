export default {
  title: 'マイページ',
  teams: 'チーム',
  settings: '設定',
  display: '言語と表示',
  language: '言語',
  appearance: '画面の色',
  appearances: { dark: 'ダーク', light: 'ライト', system: '端末に合わせる' },
  phoneLanguage: '端末の言語',
  privacy: 'アカウントとプライバシー',
  privacyHint: 'パスワード・ブロック・退会',
  signedInAs: 'ログイン中のアドレス',
  about: 'このアプリについて',
  yourData: '自分のデータ',
  export: {
    title: 'データを書き出す',
    hint: 'ファイルで保存・共有できます',
    busy: 'ファイルを準備しています…',
  },
  delete: {
    title: '退会（アカウント削除）',
    deletedTitle: '削除されるもの',
    deleted:
      'プロフィール、写真、出欠、個人の予定と試合、送信したメッセージ。ほかにアカウントを持つメンバーがいないチームも削除されます。',
    keptTitle: '残るもの',
    kept: 'チームの試合と支払いの記録は「退会したメンバー」として残ります。通報の記録も残ります。',
    submit: 'アカウントを削除',
    confirmTitle: '退会しますか？',
    confirmMessage: '削除したデータは元に戻せません。',
    confirm: '退会する',
    done: '退会しました。ご利用ありがとうございました。',
  },
  handOver: {
    title: '先にチームの引き継ぎを',
    message:
      '次のチームは、管理者があなただけです。ほかのメンバーを管理者にするか、チームを削除してください。',
  },
  errors: { handOverTeams: '管理者があなただけのチームを、引き継ぐか削除してください。' },
};
