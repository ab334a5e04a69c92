import assert from 'node:assert/strict';
import { MINUTE_MS } from '@takkyu/core/common/dates.js';
import { requestResetCode } from '../support/mail.js';
import { PASSWORD } from '../support/users.js';
import { testContract } from './testContract.js';

const NEW_PASSWORD = 'backhand-flick';
const SIGNED_OUT = { status: 401, code: 'signedOut' };
const WRONG_CREDENTIALS = { status: 401, code: 'wrongCredentials' };
const WRONG_CODE = { status: 400, code: 'wrongCode' };

const postSignUp = ({ anonymous }, email, password = PASSWORD) =>
  anonymous.post('/auth/sign-up', { email, password });

const startReset = async (backend) => {
  const user = await backend.signUp();
  const submitCode = (code) =>
    backend.anonymous.post('/auth/reset', { email: user.email, code, password: NEW_PASSWORD });
  return { user, code: await requestResetCode(backend, user.email), submitCode };
};

const submitWrongCodes = async ({ code, submitCode }, attemptCount) => {
  const wrongCode = code === '00000000' ? '11111111' : '00000000';
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await assert.rejects(submitCode(wrongCode), WRONG_CODE);
  }
};

const assertPasswordReplaced = async ({ signIn }, user) => {
  await assert.rejects(signIn(user), WRONG_CREDENTIALS);
  assert.equal((await signIn({ ...user, password: NEW_PASSWORD })).id, user.id);
};

testContract('sign-up returns an empty profile that is not discoverable', async (backend) => {
  const { user } = await postSignUp(backend, 'new@example.com');
  assert.deepEqual(user, {
    id: user.id,
    email: 'new@example.com',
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
    language: 'ja',
    createdAt: backend.clock.now().toISOString(),
  });
});

testContract('sign-up reports every invalid field', async (backend) => {
  await assert.rejects(postSignUp(backend, 'aoi', 'short'), {
    status: 400,
    code: 'invalidInput',
    fields: { email: { code: 'notAnEmail' }, password: { code: 'tooShort', min: 10 } },
  });
});

testContract('sign-up rejects another spelling of a registered email', async (backend) => {
  await postSignUp(backend, 'aoi@example.com');
  await assert.rejects(postSignUp(backend, ' Ａｏｉ＠Example.COM '), {
    status: 409,
    code: 'emailTaken',
  });
});

testContract('a wrong password and an unknown email get the same error', async (backend) => {
  const user = await backend.signUp();
  await assert.rejects(backend.signIn({ ...user, password: NEW_PASSWORD }), WRONG_CREDENTIALS);
  await assert.rejects(backend.signIn({ ...user, email: 'nobody@example.com' }), WRONG_CREDENTIALS);
});

testContract('a request without a token is rejected', async ({ anonymous }) => {
  await assert.rejects(anonymous.get('/me'), SIGNED_OUT);
});

testContract('sign-out ends only the calling session', async ({ signUp, signIn }) => {
  const phone = await signUp();
  const tablet = await signIn(phone);
  await phone.post('/auth/sign-out');
  await assert.rejects(phone.get('/me'), SIGNED_OUT);
  assert.equal((await tablet.get('/me')).id, phone.id);
});

testContract('a password change replaces the password', async (backend) => {
  const user = await backend.signUp();
  await user.post('/auth/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  await assertPasswordReplaced(backend, user);
});

testContract('a password change ends only the other sessions', async ({ signUp, signIn }) => {
  const phone = await signUp();
  const tablet = await signIn(phone);
  await phone.post('/auth/password', { currentPassword: PASSWORD, password: NEW_PASSWORD });
  await assert.rejects(tablet.get('/me'), SIGNED_OUT);
  assert.equal((await phone.get('/me')).id, phone.id);
});

testContract('a wrong current password is rejected without a sign-out', async ({ signUp }) => {
  const user = await signUp();
  const body = { currentPassword: 'not-the-password', password: NEW_PASSWORD };
  await assert.rejects(user.post('/auth/password', body), { status: 401, code: 'wrongPassword' });
  assert.equal((await user.get('/me')).id, user.id);
});

testContract('a reset request gets the same response for an unknown email', async (backend) => {
  for (const email of [(await backend.signUp()).email, 'nobody@example.com']) {
    const { status, data } = await backend.anonymous.http.post('/auth/reset-code', { email });
    assert.deepEqual({ status, data }, { status: 204, data: '' });
  }
});

testContract('a reset replaces the password', async (backend) => {
  const { user, code, submitCode } = await startReset(backend);
  await submitCode(code);
  await assertPasswordReplaced(backend, user);
});

testContract('a reset ends every session', async (backend) => {
  const { user, code, submitCode } = await startReset(backend);
  await submitCode(code);
  await assert.rejects(user.get('/me'), SIGNED_OUT);
});

testContract('a reset code works once', async (backend) => {
  const { code, submitCode } = await startReset(backend);
  await submitCode(code);
  await assert.rejects(submitCode(code), WRONG_CODE);
});

testContract('a reset code expires after 15 minutes', async (backend) => {
  const { code, submitCode } = await startReset(backend);
  backend.clock.advance(15 * MINUTE_MS);
  await assert.rejects(submitCode(code), WRONG_CODE);
});

testContract('a reset code still works after 4 wrong attempts', async (backend) => {
  const reset = await startReset(backend);
  await submitWrongCodes(reset, 4);
  await reset.submitCode(reset.code);
  await assertPasswordReplaced(backend, reset.user);
});

testContract('a reset code is invalid after 5 wrong attempts', async (backend) => {
  const reset = await startReset(backend);
  await submitWrongCodes(reset, 5);
  await assert.rejects(reset.submitCode(reset.code), WRONG_CODE);
});

testContract('a new reset code invalidates the previous one', async (backend) => {
  const { user, code, submitCode } = await startReset(backend);
  await requestResetCode(backend, user.email);
  await assert.rejects(submitCode(code), WRONG_CODE);
});

testContract('a reset code does not work for another account', async (backend) => {
  const first = await startReset(backend);
  const second = await startReset(backend);
  await assert.rejects(second.submitCode(first.code), WRONG_CODE);
});
