import sql from 'sql-template-tag';

export const insertReport = (db, { id, reporterId, reason, note, profile, messages }, now) =>
  db.execute(sql`
    INSERT INTO reports
      (id, reporter_id, reported_user_id, reason, note, profile, messages, created_at)
    VALUES (${id}, ${reporterId}, ${profile.id}, ${reason}, ${note}, ${JSON.stringify(profile)},
      ${JSON.stringify(messages)}, ${now})`);

export const findReport = (db, reporterId, id) =>
  db.queryRow(sql`
    SELECT id, reported_user_id AS "userId", reason, note, profile, messages,
      created_at AS "createdAt"
    FROM reports WHERE id = ${id} AND reporter_id = ${reporterId}`);
