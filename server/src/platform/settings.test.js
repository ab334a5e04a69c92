import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from './settings.js';

const REQUIRED_SETTINGS = {
  DATABASE_URL: 'postgres://db.example.com/takkyu',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
};

test('optional settings have defaults', () => {
  assert.deepEqual(readSettings(REQUIRED_SETTINGS), {
    ...REQUIRED_SETTINGS,
    REPORT_MAIL_TO: 'hello@example.com',
    HOST: '127.0.0.1',
    PORT: 4000,
    PUBLIC_URL: undefined,
    TIME_ZONE: 'Asia/Tokyo',
    REQUESTS_PER_MINUTE: 600,
    SIGN_UPS_PER_HOUR: 100,
    LOG_LEVEL: 'info',
  });
});

test('PUBLIC_URL loses its trailing slash', () => {
  const { PUBLIC_URL } = readSettings({ ...REQUIRED_SETTINGS, PUBLIC_URL: 'https://example.com/' });
  assert.equal(PUBLIC_URL, 'https://example.com');
});

test('TRUST_PROXY accepts addresses and ranges', () => {
  const TRUST_PROXY = '127.0.0.1, 10.0.0.0/8, fd00::/64';
  assert.equal(readSettings({ ...REQUIRED_SETTINGS, TRUST_PROXY }).TRUST_PROXY, TRUST_PROXY);
});

test('one line names every missing setting', () => {
  assert.throws(() => readSettings({}), { message: /^.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*$/ });
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com:port'],
  ['PORT', 'eighty'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['TRUST_PROXY', '0.0.0.0/0'],
  ['TIME_ZONE', 'Tokyo'],
  ['REQUESTS_PER_MINUTE', '0'],
]) {
  test(`${name}=${value} is rejected in one line`, () => {
    const message = new RegExp(`^.*${name}.*$`);
    assert.throws(() => readSettings({ ...REQUIRED_SETTINGS, [name]: value }), { message });
  });
}
