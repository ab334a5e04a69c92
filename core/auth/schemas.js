import {
  maxLength,
  oneOf,
  record,
  required,
  defineRule,
  normalizedText,
} from '../common/fields.js';
import { LANGUAGES } from '../common/languages.js';
import {
  normalizeWidth,
  countCodePoints,
  normalizeCode,
  removeInvisibleCharacters,
} from '../common/text.js';

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
export const MAILED_CODE = { digits: 8, minutes: 15, tries: 5 };

// Dots may stand anywhere before the @, as they do in old Japanese carrier addresses.
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;

const normalizeEmail = (value) =>
  removeInvisibleCharacters(normalizeWidth(value)).trim().toLowerCase();

const email = () =>
  required(normalizedText(normalizeEmail))
    .test(maxLength(MAX_EMAIL_LENGTH))
    .test(defineRule('notAnEmail', (value) => EMAIL.test(value)));

// Width is folded so that a keyboard left in full-width mode locks nobody out.
export const password = () =>
  required(normalizedText(normalizeWidth)).test(maxLength(MAX_PASSWORD_LENGTH));

const newPassword = () =>
  password().test(
    defineRule('tooShort', (value) => countCodePoints(value) >= MIN_PASSWORD_LENGTH, {
      min: MIN_PASSWORD_LENGTH,
    }),
  );

const mailedCode = () =>
  required(normalizedText(normalizeCode)).test(
    defineRule('notACode', (value) => /^\d+$/.test(value) && value.length === MAILED_CODE.digits, {
      digits: MAILED_CODE.digits,
    }),
  );

export const signUpSchema = record({
  email: email(),
  password: newPassword(),
  language: oneOf(LANGUAGES).default('ja'),
});

export const signInSchema = record({ email: email(), password: password() });

export const resetCodeSchema = record({ email: email() });

export const resetSchema = record({ email: email(), code: mailedCode(), password: newPassword() });

export const emailConfirmationSchema = record({ code: mailedCode() });

export const passwordChangeSchema = record({
  currentPassword: password(),
  password: newPassword(),
});
