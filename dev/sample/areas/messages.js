import { randomUUID } from 'node:crypto';
import { addDays } from '@takkyu/core/common/dates.js';
import { markRead, sendMessage } from '../../../server/src/features/messages/service.js';

// Messages of the last day stay unread.
const MAX_UNREAD_AGE_DAYS = 1;

/** Each message is `[days ago, time, sender, recipient, text]`. */
const MESSAGES = [
  [
    12,
    '10:20',
    'tanaka',
    'organiser',
    '注文していたボールが届きました。次の練習に持っていきます。',
  ],
  [12, '12:05', 'organiser', 'tanaka', 'ありがとうございます。領収書は鈴木さんにお願いします。'],
  [9, '21:10', 'matsumoto', 'member', '昨日入会した松本です。よろしくお願いします！'],
  [9, '21:32', 'member', 'matsumoto', 'こちらこそ！今度ダブルスを組みましょう🏓'],
  [4, '09:15', 'treasurer', 'organiser', '体育館の使用料、来月分まで支払ってきました。'],
  [4, '09:40', 'organiser', 'treasurer', 'いつも助かります。ありがとうございます。'],
  [3, '18:02', 'shimizu', 'solo', 'はじめまして。川越でカットマンをしています。練習しませんか？'],
  [3, '19:45', 'solo', 'shimizu', 'ぜひお願いします。カット打ちを練習したかったところです。'],
  [2, '19:48', 'solo', 'organiser', 'はじめまして。所沢の森と申します。練習を見学できますか？'],
  [2, '20:14', 'organiser', 'solo', 'もちろんです。よければ一緒に打ちましょう。'],
  [1, '08:30', 'treasurer', 'member', '会費は次の練習のときで大丈夫ですよ。'],
  [1, '11:10', 'ito', 'treasurer', '会費を2か月分まとめてお渡ししてもいいですか？'],
  [1, '12:05', 'watanabe', 'organiser', '市民大会のダブルス、一緒に出ませんか？'],
  [1, '15:31', 'solo', 'organiser', 'ありがとうございます。次の練習に伺います。'],
  [1, '15:32', 'solo', 'organiser', '持ち物はラケットとシューズだけで大丈夫でしょうか？'],
  [1, '20:20', 'shimizu', 'solo', '日曜の午前はいかがですか？'],
];

export const planMessages = ({ context, timeline, userIds }) => {
  for (const [daysAgo, time, sender, recipient, text] of MESSAGES) {
    timeline.addAction(addDays(timeline.today, -daysAgo), time, async () => {
      const input = { id: randomUUID(), to: userIds[recipient], text };
      const { message } = await sendMessage(context, userIds[sender], input);
      if (daysAgo > MAX_UNREAD_AGE_DAYS) {
        await markRead(context, userIds[recipient], message.conversationId, message);
      }
    });
  }
};
