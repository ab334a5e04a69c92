export default {
  noAccount: 'アプリなし',
  name: '名前',
  rename: '名前を変更',
  add: {
    title: '名前でメンバーを追加',
    hint: 'アプリを使わない方も名簿に',
    message:
      '追加した方も出欠・集金・ランキングの対象になります。出欠は管理者が代わりに入力します。',
    names: '名前',
    namesHint: '1行に1人ずつ。表計算ソフトやチャットから貼り付けられます。',
    invalidNames: '下の一覧で「！」の付いた名前を直してください。',
    columns: '名前の列を選んでください',
    preview: '追加する前に確認',
    sameNameHint: '同姓同名の方は「佐藤（浦和）」のように区別してください。',
    submitEmpty: '追加する',
    submit_other: '{{count}}人を追加する',
    done_other: '{{count}}人を追加しました。',
  },
  statuses: {
    duplicate: '重複のため1人分だけ追加します',
    inTeam: 'すでにチームにいます',
  },
  link: {
    title: 'アカウントに引き継ぐ',
    hint: '本人がアプリで参加したら',
    message: '{{name, honorific}}のアカウントを選んでください。',
    notListedHint: '一覧にないときは、先に招待コードで参加してもらいます。',
    joined: '{{date}}参加',
    submit: '引き継ぐ',
    confirmTitle: '{{name, honorific}}の記録を引き継ぎますか？',
    confirmMessage:
      '出欠・支払い・試合の記録を{{accountName, honorific}}にまとめます。元には戻せません。',
    confirm: '記録を引き継ぐ',
    done: '{{accountName, honorific}}に記録を引き継ぎました。',
    emptyTitle: '引き継ぎは不要です',
    emptyMessage: 'すでに引き継ぎ済みか、チームから外れています。',
    fromAccount: {
      title: '名簿から引き継ぐ',
      hint: '先に名前だけで追加していたら',
      message: '{{name, honorific}}の名簿での名前を選んでください。',
      listHint: 'アプリを使っていないメンバーだけを表示しています。',
    },
  },
  nameMatches: {
    title: '同じ名前のメンバー',
    account: '{{accountName, honorific}}のアカウントに引き継ぐ',
    hint: '引き継ぐまでは集金が二重になります。別の方なら、名前だけで追加した方の名前を変更してください。',
  },
  errors: {
    memberHasAccount: 'このメンバーは自分のアカウントを持っています。',
    memberHasNoAccount: 'このメンバーはアプリを使っていません。',
    memberNameTaken: '同じ名前のメンバーがいます。',
    sharedLeague:
      '{{date}}の同じリーグ戦に2人とも入っています。同じ方であれば、先にそのリーグ戦を削除してください。',
    sharedMatch:
      '{{date}}の同じ試合に2人とも出ています。同じ方であれば、先にその試合を修正するか削除してください。',
  },
  fieldErrors: { noNames: 'まだチームにいない方の名前を入力してください。' },
};
