import { randomInt, randomUUID } from 'node:crypto';
import { authErrors } from '@takkyu/core/auth/errors.js';
import { createMailedCode } from '@takkyu/core/auth/mailedCodes.js';
import {
  emailConfirmationSchema,
  MAILED_CODE,
  passwordChangeSchema,
  resetCodeSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '@takkyu/core/auth/schemas.js';
import { PERSONAL_COLOR } from '@takkyu/core/common/colors.js';
import { listRows } from './store.js';

const EMPTY_PROFILE = {
  displayName: '',
  photoUrl: null,
  playStyle: null,
  racket: '',
  equipment: '',
  rubber: '',
  region: null,
  regionDetail: '',
  discoverable: false,
  pushEnabled: true,
};

const findUserByEmail = (store, email) =>
  listRows(store.users).find((user) => user.email === email);

const startSession = (store, user) => {
  const token = randomUUID();
  store.userIdsByToken.set(token, user.id);
  return { token, user };
};

const replacePassword = (store, userId, password, keptToken) => {
  store.passwordsByUserId.set(userId, password);
  for (const [token, ownerId] of store.userIdsByToken) {
    if (ownerId === userId && token !== keptToken) store.userIdsByToken.delete(token);
  }
};

const signUp = ({ store, clock }, { body: { email, password, language } }) => {
  if (findUserByEmail(store, email)) throw authErrors.emailTaken();
  const createdAt = clock.now().toISOString();
  const user = { id: randomUUID(), email, ...EMPTY_PROFILE, language, createdAt };
  const calendar = { id: randomUUID(), userId: user.id, teamId: null, color: PERSONAL_COLOR };
  store.users.set(user.id, user);
  store.passwordsByUserId.set(user.id, password);
  store.calendars.set(calendar.id, calendar);
  return startSession(store, user);
};

const signIn = ({ store }, { body: { email, password } }) => {
  const user = findUserByEmail(store, email);
  if (store.passwordsByUserId.get(user?.id) !== password) throw authErrors.wrongCredentials();
  return startSession(store, user);
};

const signOut = ({ store }, { token }) => {
  store.userIdsByToken.delete(token);
};

const changePassword = ({ store }, { userId, token, body: { currentPassword, password } }) => {
  if (store.passwordsByUserId.get(userId) !== currentPassword) throw authErrors.wrongPassword();
  replacePassword(store, userId, password, token);
};

const mailCode = ({ clock, inbox }, codesByEmail, email) => {
  const { code, expiresAt } = createMailedCode(randomInt, clock.now());
  codesByEmail.set(email, { code, expiresAt, attemptCount: 0 });
  inbox.push({ to: email, text: code });
};

const redeemCode = (clock, codesByEmail, email, code) => {
  const stored = codesByEmail.get(email);
  if (!stored || stored.expiresAt <= clock.now()) throw authErrors.wrongCode();
  stored.attemptCount += 1;
  if (stored.attemptCount > MAILED_CODE.tries || stored.code !== code) throw authErrors.wrongCode();
  codesByEmail.delete(email);
};

const requestResetCode = (context, { body: { email } }) => {
  const { store } = context;
  if (findUserByEmail(store, email)) mailCode(context, store.resetCodesByEmail, email);
};

const resetPassword = ({ store, clock }, { body: { email, code, password } }) => {
  redeemCode(clock, store.resetCodesByEmail, email, code);
  replacePassword(store, findUserByEmail(store, email).id, password);
};

const requestConfirmationCode = (context, { userId }) => {
  const { store } = context;
  mailCode(context, store.confirmationCodesByEmail, store.users.get(userId).email);
};

const confirmEmail = ({ store, clock, live }, { userId, body: { code } }) => {
  redeemCode(clock, store.confirmationCodesByEmail, store.users.get(userId).email, code);
  store.confirmedUserIds.add(userId);
  live.notifyUser(userId, 'notificationSettings', userId);
};

export const authRoutes = {
  'POST /auth/sign-up': { handle: signUp, bodySchema: signUpSchema, status: 201, isPublic: true },
  'POST /auth/sign-in': { handle: signIn, bodySchema: signInSchema, isPublic: true },
  'POST /auth/sign-out': { handle: signOut },
  'POST /auth/confirm-code': { handle: requestConfirmationCode },
  'POST /auth/confirm': { handle: confirmEmail, bodySchema: emailConfirmationSchema },
  'POST /auth/password': { handle: changePassword, bodySchema: passwordChangeSchema },
  'POST /auth/reset-code': {
    handle: requestResetCode,
    bodySchema: resetCodeSchema,
    isPublic: true,
  },
  'POST /auth/reset': { handle: resetPassword, bodySchema: resetSchema, isPublic: true },
};
