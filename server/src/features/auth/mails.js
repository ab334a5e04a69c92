import { MAILED_CODE } from '@takkyu/core/auth/schemas.js';

const { minutes } = MAILED_CODE;

const WORDING = {
  en: {
    reset: {
      subject: 'Takkyu Biyori: your password reset code',
      lead: 'Enter this code in the app to choose a new password.',
    },
    confirm: {
      subject: 'Takkyu Biyori: confirm your email address',
      lead: 'Enter this code in the app to receive unread updates at this address.',
    },
    closing: `It works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.`,
  },
  ja: {
    reset: {
      subject: '【卓球日和】パスワード再設定の確認コード',
      lead: 'アプリに次の確認コードを入力して、新しいパスワードを設定してください。',
    },
    confirm: {
      subject: '【卓球日和】メールアドレスの確認コード',
      lead: 'アプリに次の確認コードを入力すると、未読のお知らせがこのアドレスに届くようになります。',
    },
    closing: `このコードは${minutes}分間、1回だけ使えます。お心当たりがない場合は、このメールを破棄してください。`,
  },
};

export const buildCodeMail = (purpose, language, code) => {
  const { subject, lead } = WORDING[language][purpose];
  return { subject, text: [lead, code, WORDING[language].closing].join('\n\n') };
};
