import { createTransport } from 'nodemailer';
import { createSettingError } from './settings.js';

// With nodemailer's defaults, an unresponsive server would occupy a job worker for minutes.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Send only from a job, so that a mail server that is down delays mail and nothing else. */
export const createMailer = ({ SMTP_URL, MAIL_FROM }) => {
  const { password, hostname } = new URL(SMTP_URL);
  // nodemailer would send the password unencrypted to a server that does not offer STARTTLS.
  const requireTLS = password !== '' && !LOOPBACK_HOSTS.includes(hostname);
  const transport = createTransport({ url: SMTP_URL, requireTLS, ...TIMEOUTS_MS });
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from: MAIL_FROM, to, subject, text }),
    /** Connects and authenticates without sending. */
    verifyConnection: () =>
      transport.verify().catch((cause) => {
        throw createSettingError('SMTP_URL', cause);
      }),
  };
};
