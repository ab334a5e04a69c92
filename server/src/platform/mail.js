import { createTransport } from 'nodemailer';

// With nodemailer's defaults, an unresponsive server would occupy a job worker for minutes.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

/** Send only from a job, so that a mail server that is down delays mail and nothing else. */
export const createMailer = ({ SMTP_URL, MAIL_FROM }) => {
  const transport = createTransport({ url: SMTP_URL, ...TIMEOUTS_MS });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from: MAIL_FROM, to, subject, text }),
  };
};
