/** Fictional people, keyed by login, which is the local part of the email address. */

export const PASSWORD = 'takkyu-biyori';

export const SAITAMA = 'JP-11';
const CHIBA = 'JP-12';
const TOKYO = 'JP-13';

const DRIVE = { playStyle: 'shakehand_attack', racket: 'ビスカリア', rubber: 'テナジー05／ロゼナ' };
const CHOP = {
  playStyle: 'shakehand_cut',
  racket: 'ダイオードV',
  rubber: 'タキネス チョップ／カールP1V',
};
const PENHOLD = {
  playStyle: 'penhold_attack',
  racket: '檜単板の日本式ペン',
  rubber: 'スペクトルS1',
};
const LONG_PIPS = {
  playStyle: 'penhold_cut',
  racket: '反転式ペン',
  rubber: '粒高（一枚）／マークV',
};
const ALL_ROUND = { playStyle: 'all_round', racket: 'スワット', rubber: '両面ファスタークG-1' };

const buildProfile = (displayName, equipment, regionDetail, overrides) => ({
  displayName,
  ...equipment,
  region: SAITAMA,
  regionDetail,
  discoverable: true,
  ...overrides,
});

export const PROFILES = {
  organiser: buildProfile('佐藤 健一', DRIVE, 'さいたま市浦和区'),
  treasurer: buildProfile('鈴木 恵子', LONG_PIPS, 'さいたま市浦和区'),
  member: buildProfile('高橋 美咲', ALL_ROUND, 'さいたま市南区'),
  tanaka: buildProfile('田中 茂', PENHOLD, 'さいたま市緑区', { discoverable: false }),
  ito: buildProfile('伊藤 洋子', CHOP, 'さいたま市浦和区'),
  watanabe: buildProfile('渡辺 大輔', DRIVE, '川口市'),
  yamamoto: buildProfile('山本 和子', LONG_PIPS, 'さいたま市桜区', { discoverable: false }),
  nakamura: buildProfile('中村 翔太', DRIVE, '戸田市'),
  kobayashi: buildProfile('小林 正雄', PENHOLD, 'さいたま市中央区'),
  kato: buildProfile('加藤 由美', ALL_ROUND, '蕨市', { discoverable: false }),
  yoshida: buildProfile('吉田 誠', CHOP, 'さいたま市大宮区'),
  sasaki: buildProfile('佐々木 千代子', PENHOLD, 'さいたま市南区', { discoverable: false }),
  miller: buildProfile('Daniel Miller', DRIVE, 'さいたま市浦和区', { language: 'en' }),
  matsumoto: buildProfile('松本 陽菜', ALL_ROUND, 'さいたま市見沼区'),
  inoue: buildProfile('井上 隆', PENHOLD, 'さいたま市中央区'),
  kimura: buildProfile('木村 明美', CHOP, 'さいたま市中央区'),
  solo: buildProfile('森 拓也', DRIVE, '所沢市'),
  shimizu: buildProfile('清水 彩', CHOP, '川越市'),
  yamazaki: buildProfile('山崎 浩二', PENHOLD, '北区', { region: TOKYO }),
  ikeda: buildProfile('池田 さくら', ALL_ROUND, '松戸市', { region: CHIBA }),
};

export const getEmail = (login) => `${login}@example.com`;
