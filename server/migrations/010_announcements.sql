CREATE TABLE announcements (
  id uuid PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  text text NOT NULL,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON announcements (team_id, seq);
CREATE INDEX ON announcements (created_by);

CREATE TABLE announcement_reads (
  announcement_id uuid NOT NULL REFERENCES announcements ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  read_at timestamptz(3) NOT NULL,
  PRIMARY KEY (announcement_id, user_id)
);
CREATE INDEX ON announcement_reads (user_id);
