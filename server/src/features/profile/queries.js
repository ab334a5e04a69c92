import { buildSearchText } from '@takkyu/core/profile/search.js';
import sql from 'sql-template-tag';

export const lockUser = (db, userId) =>
  db.execute(sql`SELECT FROM users WHERE id = ${userId} FOR NO KEY UPDATE`);

export const updateProfile = (db, profile) =>
  db.execute(sql`
    UPDATE users
    SET display_name = ${profile.displayName}, play_style = ${profile.playStyle},
      racket = ${profile.racket}, rubber = ${profile.rubber}, region = ${profile.region},
      region_detail = ${profile.regionDetail}, discoverable = ${profile.discoverable},
      language = ${profile.language}, search_text = ${buildSearchText(profile)}
    WHERE id = ${profile.id}`);

export const updatePushEnabled = (db, userId, pushEnabled) =>
  db.execute(sql`UPDATE accounts SET push_enabled = ${pushEnabled} WHERE user_id = ${userId}`);

export const selectTeamIds = (userId) =>
  sql`SELECT team_id AS id FROM active_memberships WHERE user_id = ${userId}`;

export const listTeamIds = async (db, userId) =>
  (await db.queryRows(selectTeamIds(userId))).map(({ id }) => id);

export const replacePhoto = (db, userId, jpeg) =>
  db.execute(sql`
    WITH renamed AS (UPDATE users SET photo_id = gen_random_uuid() WHERE id = ${userId})
    INSERT INTO photos (user_id, jpeg) VALUES (${userId}, ${jpeg})
    ON CONFLICT (user_id) DO UPDATE SET jpeg = excluded.jpeg`);

export const deletePhoto = (db, userId) =>
  db.execute(sql`
    WITH unnamed AS (UPDATE users SET photo_id = NULL WHERE id = ${userId})
    DELETE FROM photos WHERE user_id = ${userId}`);

export const findPhoto = (db, photoId) =>
  db.queryRow(sql`
    SELECT p.jpeg FROM users u JOIN photos p ON p.user_id = u.id WHERE u.photo_id = ${photoId}`);
