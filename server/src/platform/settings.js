import envSchema from 'env-schema';

const positiveInteger = (fallback) => ({ type: 'integer', minimum: 1, default: fallback });

const schema = {
  type: 'object',
  required: ['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM'],
  properties: {
    DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
    SMTP_URL: { type: 'string', pattern: '^smtps?://' },
    MAIL_FROM: { type: 'string', pattern: '.@.' },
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

const assertZone = (timeZone) => {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new Error(`env/TIME_ZONE must be a zone such as Asia/Tokyo, not "${timeZone}"`);
  }
};

/** Throws an error whose one-line message names each missing or wrong setting. */
export const readSettings = (environment) => {
  const settings = envSchema({ schema, data: environment, env: false });
  assertZone(settings.TIME_ZONE);
  const publicUrl = settings.PUBLIC_URL ?? `http://${settings.HOST}:${settings.PORT}`;
  return { ...settings, PUBLIC_URL: publicUrl.replace(/\/$/, '') };
};
