import { defineErrors } from '../common/ApiError.js';

export const authErrors = defineErrors({
  wrongCode: [400, 'The code is wrong or has expired.'],
  wrongCredentials: [401, 'Wrong email or password.'],
  wrongPassword: [401, 'Wrong password.'],
  emailTaken: [409, 'An account with this email already exists.'],
  tooManyPasswords: [429, '10 wrong passwords in 15 minutes. Try again later.'],
  tooManySignUps: [429, 'Too many sign-ups from this address this hour.'],
  tooManyCodes: [429, 'At most 5 codes an hour are mailed to one address.'],
});
