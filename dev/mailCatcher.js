import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that passes each mail to `onMail`, and rejects it if that throws. */
export const startMailCatcher = async (onMail, port = 0) => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) =>
      simpleParser(stream)
        .then(({ to, subject, text }) => onMail({ to: to.text, subject, text }))
        .then(() => done(), done),
  });
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
};
