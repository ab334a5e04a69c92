import { createTransport } from 'nodemailer';

/** Send only from a job, so that a mail server that is down delays mail and nothing else. */
export const createMailer = ({ SMTP_URL, MAIL_FROM }) => {
  const transport = createTransport(SMTP_URL);
  return {
    send: ({ to, subject, text }) => transport.sendMail({ from: MAIL_FROM, to, subject, text }),
  };
};
