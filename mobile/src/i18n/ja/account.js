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
  signedInAs: 'ログイン中のアドレス',
};
