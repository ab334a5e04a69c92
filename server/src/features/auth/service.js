import { randomUUID } from 'node:crypto';
import { authErrors } from '@takkyu/core/auth/errors.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import { endOtherSessions, endSession, startSession } from '../../platform/sessions.js';
import { redeemCode, requestCode } from './mailedCodes.js';
import * as queries from './queries.js';
import { hashSecret, isSecretOf } from './secrets.js';

const WRONG_PASSWORDS = {
  name: 'passwords',
  times: 10,
  minutes: 15,
  createError: authErrors.tooManyPasswords,
};

const signUpLimit = ({ SIGN_UPS_PER_HOUR }) => ({
  name: 'signUps',
  times: SIGN_UPS_PER_HOUR,
  minutes: 60,
  createError: () => authErrors.tooManySignUps({ details: { max: SIGN_UPS_PER_HOUR } }),
});

const isRightPassword = ({ limits }, email, account, password) =>
  limits.countIfWrong(WRONG_PASSWORDS, email, () => isSecretOf(account?.passwordHash, password));

const openSession = async (tx, userId, now) => ({
  token: await startSession(tx, userId, now),
  user: await queries.findOwnUser(tx, userId),
});

export const signUp = async ({ db, clock, limits, settings }, address, input) => {
  await limits.count(signUpLimit(settings), address);
  const account = {
    ...input,
    userId: randomUUID(),
    passwordHash: await hashSecret(input.password),
  };
  return db.runTransaction(async (tx) => {
    if (!(await queries.insertAccount(tx, account, clock.now()))) throw authErrors.emailTaken();
    return openSession(tx, account.userId, clock.now());
  });
};

export const signIn = async (context, { email, password }) => {
  const { db, clock } = context;
  const account = await queries.findAccountByEmail(db, email);
  if (!(await isRightPassword(context, email, account, password))) {
    throw authErrors.wrongCredentials();
  }
  return db.runTransaction(async (tx) => {
    // A reset that landed while the hash was being checked must keep the old password out.
    if (!(await queries.holdPassword(tx, account))) throw authErrors.wrongCredentials();
    return openSession(tx, account.userId, clock.now());
  });
};

export const signOut = async ({ db, live }, sessionId) => {
  await endSession(db, sessionId);
  live.closeSessions([sessionId]);
};

/** Throws `signedOut` if the account was deleted after the request's session was checked. */
export const requireAccount = async (db, userId) => {
  const account = await queries.findAccount(db, userId);
  if (!account) throw commonErrors.signedOut();
  return account;
};

export const confirmPassword = async (context, userId, password) => {
  const account = await requireAccount(context.db, userId);
  if (!(await isRightPassword(context, account.email, account, password))) {
    throw authErrors.wrongPassword();
  }
  return account;
};

const replacePassword = async (
  { db, live },
  userId,
  password,
  { keptSessionId, previousHash } = {},
) => {
  const passwordHash = await hashSecret(password);
  const endedSessionIds = await db.runTransaction(async (tx) => {
    const isUpdated = await queries.updatePassword(tx, userId, passwordHash, previousHash);
    if (!isUpdated) throw authErrors.wrongPassword();
    return endOtherSessions(tx, userId, keptSessionId);
  });
  live.closeSessions(endedSessionIds);
};

export const changePassword = async (context, userId, sessionId, { currentPassword, password }) => {
  const { passwordHash } = await confirmPassword(context, userId, currentPassword);
  // A reset that commits while the hashes are computed must not be overwritten.
  await replacePassword(context, userId, password, {
    keptSessionId: sessionId,
    previousHash: passwordHash,
  });
};

export const requestResetCode = (context, { email }) => requestCode(context, email, 'reset');

export const resetPassword = async (context, { email, code, password }) => {
  const userId = await redeemCode(context, email, 'reset', code);
  await replacePassword(context, userId, password);
  // Whoever held one of the ended sessions could have copied the feed's URL.
  await queries.deleteFeed(context.db, userId);
  await context.limits.forget(WRONG_PASSWORDS, email);
};

export const requestConfirmationCode = async (context, userId) => {
  const { email } = await requireAccount(context.db, userId);
  await requestCode(context, email, 'confirm');
};

export const confirmEmail = async (context, userId, { code }) => {
  const { email } = await requireAccount(context.db, userId);
  await redeemCode(context, email, 'confirm', code);
  await queries.markEmailConfirmed(context.db, userId);
  context.live.notifyUser(userId, 'notificationSettings', userId);
};
