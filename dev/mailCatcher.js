import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';

const parseMail = async (stream) => {
  // Imported on demand, since it is slow to load and most test files receive no mail.
  const { simpleParser } = await import('mailparser');
  const { to, subject, text } = await simpleParser(stream);
  return { to: to.text, subject, text };
};

/** An SMTP server on loopback that passes each mail to `onMail`, and rejects it if that throws. */
export const startMailCatcher = async (onMail) => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) =>
      parseMail(stream)
        .then(onMail)
        .then(() => done(), done),
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
