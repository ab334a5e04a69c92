import { randomInt } from 'node:crypto';
import { authErrors } from '@takkyu/core/auth/errors.js';
import { createMailedCode } from '@takkyu/core/auth/mailedCodes.js';
import { addJob } from '../../platform/jobs.js';
import { buildCodeMail } from './mails.js';
import * as queries from './queries.js';
import { hashSecret, isSecretOf } from './secrets.js';

const CODE_REQUESTS = {
  name: 'codes',
  times: 5,
  minutes: 60,
  createError: authErrors.tooManyCodes,
};

/** Does the same for any address. Only the job finds out whether it has an account. */
export const requestCode = async ({ db, limits }, email, purpose) => {
  await limits.count(CODE_REQUESTS, email);
  await addJob(db, 'mailCode', { email, purpose }, { key: `mailCode ${purpose} ${email}` });
};

/** The job makes the code, so it never waits readable in the queue and lasts from its mailing. */
export const mailCode = async ({ db, clock, mailer }, { email, purpose }) => {
  const account = await queries.findAccountByEmail(db, email);
  if (!account) return;
  const { code, expiresAt } = createMailedCode(randomInt, clock.now());
  const isStored = await queries.replaceCode(db, {
    userId: account.userId,
    purpose,
    codeHash: await hashSecret(code),
    expiresAt,
  });
  if (!isStored) return;
  await mailer.send({ to: email, ...buildCodeMail(purpose, account.language, code) });
};

/** Uses the code up and resolves to its owner's id. */
export const redeemCode = async ({ db, clock }, email, purpose, code) => {
  const stored = await queries.spendCodeTry(db, email, purpose, clock.now());
  const isRight = await isSecretOf(stored?.codeHash, code);
  if (!isRight || !(await queries.deleteCode(db, stored))) throw authErrors.wrongCode();
  return stored.userId;
};
