import { addHonorific } from '@takkyu/core/common/honorific.js';
import { describeNotice } from '@takkyu/core/notifications/wording.js';
import { toZonedDay, toZonedTime } from '../../platform/timeZone.js';

const WORDING = {
  en: {
    subject: 'Takkyu Biyori: you have unread updates',
    describeConversation: ({ senderName, messageCount }) =>
      `${messageCount} unread ${messageCount === 1 ? 'message' : 'messages'} from ${senderName}`,
    closing:
      'Open Takkyu Biyori for the details.\nTo stop these emails, go to Me > Notification settings.',
  },
  ja: {
    subject: '【卓球日和】未読のお知らせがあります',
    describeConversation: ({ senderName, messageCount }) =>
      `${addHonorific(senderName)}からメッセージが${messageCount}件届いています`,
    closing:
      '詳しくは卓球日和アプリでご確認ください。\nこのメールは、アプリの「通知設定」から停止できます。',
  },
};

export const buildDigestMail = ({ notices, conversations }, language, timeZone) => {
  const { subject, describeConversation, closing } = WORDING[language];
  const zone = {
    toDay: (instant) => toZonedDay(instant, timeZone),
    toTime: (instant) => toZonedTime(instant, timeZone),
  };
  const formatNotice = (notice) => {
    const { title, body } = describeNotice(notice, language, zone);
    return [title, body, notice.teamName].join('\n');
  };
  const paragraphs = [...notices.map(formatNotice), ...conversations.map(describeConversation)];
  return { subject, text: [...paragraphs, closing].join('\n\n') };
};
