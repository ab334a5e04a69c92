import { MAILED_CODE } from '@takkyu/core/auth/schemas.js';
import { PERSONAL_COLOR } from '@takkyu/core/common/colors.js';
import sql, { raw } from 'sql-template-tag';

/** The path of the photo of the `users` row called `alias`, or null. */
export const selectPhotoUrl = (alias) => raw(`'/photos/' || ${alias}.photo_id`);

/** How a list shows the `users` row aliased `u`. */
export const PERSON_COLUMNS = sql`
  u.id AS "userId", u.display_name AS "displayName", ${selectPhotoUrl('u')} AS "photoUrl"`;

/** The public profile of the `users` row aliased `u`. `expandEquipment` parses its `equipment`. */
export const PROFILE_COLUMNS = sql`
  u.id, u.display_name AS "displayName", ${selectPhotoUrl('u')} AS "photoUrl",
  u.play_style AS "playStyle", u.racket, u.rubber, u.region, u.region_detail AS "regionDetail",
  concat_ws(' / ', nullif(u.racket, ''), nullif(u.rubber, '')) AS equipment`;

/** A person as only they may see themselves, e-mail address included. */
export const findOwnUser = (db, userId) =>
  db.queryRow(sql`
    SELECT ${PROFILE_COLUMNS}, a.email, u.discoverable, a.push_enabled AS "pushEnabled", u.language,
      u.created_at AS "createdAt"
    FROM users u JOIN accounts a ON a.user_id = u.id
    WHERE u.id = ${userId}`);

/** Makes the person, their account and their calendar. Resolves to 0 if the address is taken. */
export const insertAccount = (db, { userId, email, passwordHash, language }, now) =>
  db.execute(sql`
    WITH person AS (
      INSERT INTO users (id, language, created_at) VALUES (${userId}, ${language}, ${now})
    ), account AS (
      INSERT INTO accounts (user_id, email, password_hash)
      VALUES (${userId}, ${email}, ${passwordHash})
      ON CONFLICT (email) DO NOTHING
      RETURNING user_id
    )
    INSERT INTO calendars (user_id, color) SELECT user_id, ${PERSONAL_COLOR} FROM account`);

const accounts = sql`
  SELECT a.user_id AS "userId", a.email, a.password_hash AS "passwordHash", u.language
  FROM accounts a JOIN users u ON u.id = a.user_id`;

export const findAccount = (db, userId) =>
  db.queryRow(sql`${accounts} WHERE a.user_id = ${userId}`);

export const findAccountByEmail = (db, email) =>
  db.queryRow(sql`${accounts} WHERE a.email = ${email}`);

/** Keeps the password as it is until the commit. Resolves to 0 if it has already changed. */
export const holdPassword = (db, { userId, passwordHash }) =>
  db.execute(sql`
    SELECT FROM accounts WHERE user_id = ${userId} AND password_hash = ${passwordHash} FOR SHARE`);

/** Resolves to 0 if `previousHash` is given and is no longer the stored hash. */
export const updatePassword = (db, userId, passwordHash, previousHash = null) =>
  db.execute(sql`
    UPDATE accounts SET password_hash = ${passwordHash}
    WHERE user_id = ${userId} AND password_hash = coalesce(${previousHash}, password_hash)`);

export const deleteFeed = (db, userId) =>
  db.execute(sql`DELETE FROM feeds WHERE user_id = ${userId}`);

export const markEmailConfirmed = (db, userId) =>
  db.execute(sql`UPDATE accounts SET email_confirmed = true WHERE user_id = ${userId}`);

/** Resolves to 0 after a concurrent deletion of the account. */
export const replaceCode = (db, { userId, purpose, codeHash, expiresAt }) =>
  db.execute(sql`
    INSERT INTO mailed_codes (user_id, purpose, code_hash, expires_at)
    SELECT user_id, ${purpose}, ${codeHash}, ${expiresAt}
    FROM accounts WHERE user_id = ${userId} FOR KEY SHARE
    ON CONFLICT (user_id, purpose) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, tries = 0`);

/** The try is spent before the code is compared, so simultaneous guesses each cost one. */
export const spendCodeTry = (db, email, purpose, now) =>
  db.queryRow(sql`
    UPDATE mailed_codes c SET tries = tries + 1
    FROM accounts a
    WHERE a.email = ${email} AND c.user_id = a.user_id AND c.purpose = ${purpose}
      AND c.expires_at > ${now} AND c.tries < ${MAILED_CODE.tries}
    RETURNING c.user_id AS "userId", c.code_hash AS "codeHash"`);

export const deleteCode = (db, { userId, codeHash }) =>
  db.execute(sql`DELETE FROM mailed_codes WHERE user_id = ${userId} AND code_hash = ${codeHash}`);
