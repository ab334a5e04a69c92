import { requestConfirmationCode } from './mail.js';

export const listNotices = async (user) => (await user.get('/notices')).items;

export const listNoticeKinds = async (user) => (await listNotices(user)).map(({ kind }) => kind);

export const confirmEmail = async (backend, user) => {
  await user.post('/auth/confirm', { code: await requestConfirmationCode(backend, user) });
};
