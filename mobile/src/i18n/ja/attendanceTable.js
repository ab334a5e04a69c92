export default {
  title: '出欠表',
  hint: '1か月の出欠をひと目で',
  rateHeading: '参加率',
  rateHint: '参加率は、終了した予定での「参加」の割合です。',
  rate: '{{ratePercent}}%（{{yesCount}}/{{eventCount}}）',
  notJoined: '入会前',
  csv: 'CSV',
  exportCsv: 'CSVで書き出す',
  fileName: '出欠表-{{month}}.csv',
  empty: { title: '出欠はありません', message: 'この月に出欠をとる予定があると、ここに並びます。' },
};
