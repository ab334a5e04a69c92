import { waitUntil } from './waitUntil.js';

/** Waits for the next mail to `address`, and removes it from `inbox`. */
export const takeMail = async (inbox, address) => {
  const mail = await waitUntil(() => inbox.find(({ to }) => to === address));
  inbox.splice(inbox.indexOf(mail), 1);
  return mail;
};

export const parseMailedCode = ({ text }) => /\d{8}/.exec(text)[0];

/** Requests a password reset from `backend` and resolves to the mailed code. */
export const requestResetCode = async (backend, email) => {
  await backend.anonymous.post('/auth/reset-code', { email });
  return parseMailedCode(await backend.takeMail(email));
};

/** Requests an address confirmation for `user` and resolves to the mailed code. */
export const requestConfirmationCode = async (backend, user) => {
  await user.post('/auth/confirm-code');
  return parseMailedCode(await backend.takeMail(user.email));
};
