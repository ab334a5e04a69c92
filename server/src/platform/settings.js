import { isIP, isIPv6 } from 'node:net';
import { isTimeZone } from '@takkyu/core/common/dates.js';
import envSchema from 'env-schema';

const positiveInteger = (fallback) => ({ type: 'integer', minimum: 1, default: fallback });

const schema = {
  type: 'object',
  required: ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM'],
  properties: {
    DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
    SMTP_URL: { type: 'string', pattern: '^smtps?://' },
    MAIL_FROM: { type: 'string', pattern: '.@.' },
    REPORT_MAIL_TO: { type: 'string', pattern: '.@.' },
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 4000 },
    PUBLIC_URL: { type: 'string', pattern: '^https?://' },
    TIME_ZONE: { type: 'string', default: 'Asia/Tokyo' },
    TRUST_PROXY: { type: 'string' },
    REQUESTS_PER_MINUTE: positiveInteger(600),
    SIGN_UPS_PER_HOUR: positiveInteger(100),
    LOG_LEVEL: { enum: ['info', 'warn', 'error', 'silent'], default: 'info' },
  },
};

const assertTimeZone = (timeZone) => {
  if (!isTimeZone(timeZone)) {
    throw new Error(`env/TIME_ZONE must be a zone such as Asia/Tokyo, not "${timeZone}"`);
  }
};

// The message omits the value, which may contain a password.
const assertUrl = (name, url) => {
  if (!URL.canParse(url)) throw new Error(`env/${name} must be a valid URL`);
};

const isAddressOrRange = (entry) => {
  const [, address, prefixLength = 1] = /^(.*?)(?:\/([1-9]\d*))?$/s.exec(entry.trim());
  return isIP(address) && Number(prefixLength) <= (isIPv6(address) ? 128 : 32);
};

const assertProxyAddresses = (addresses) => {
  if (addresses && !addresses.split(',').every(isAddressOrRange)) {
    throw new Error(`env/TRUST_PROXY must list IP addresses or CIDR ranges, not "${addresses}"`);
  }
};

/** Returns an error whose one-line message attributes `cause` to the setting `name`. */
export const createSettingError = (name, cause) =>
  new Error(`${name}: ${cause.message || cause.code}`.replace(/\s+/g, ' '), { cause });

/** Throws an error whose one-line message names the missing or invalid settings. */
export const readSettings = (environment) => {
  const settings = envSchema({ schema, data: environment, env: false });
  if (settings.PUBLIC_URL) assertUrl('PUBLIC_URL', settings.PUBLIC_URL);
  assertUrl('SMTP_URL', settings.SMTP_URL);
  assertTimeZone(settings.TIME_ZONE);
  assertProxyAddresses(settings.TRUST_PROXY);
  return {
    ...settings,
    REPORT_MAIL_TO: settings.REPORT_MAIL_TO ?? settings.MAIL_FROM,
    PUBLIC_URL: settings.PUBLIC_URL?.replace(/\/$/, ''),
  };
};
