CREATE TABLE teams (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  region text,
  invite_code text UNIQUE,
  invite_expires_at timestamptz(3),
  payment_note text NOT NULL DEFAULT '',
  fiscal_start_month integer NOT NULL DEFAULT 4 CHECK (fiscal_start_month BETWEEN 1 AND 12),
  -- The balance before every record. It has no date, so each year opens where the last one closed.
  opening_balance integer,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON teams (created_by);

CREATE TABLE memberships (
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('admin', 'treasurer', 'member')),
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'removed')),
  joined_at timestamptz(3) NOT NULL,
  -- The code in force when an admin removed this person, which will not let them back in.
  barred_invite_code text,
  PRIMARY KEY (team_id, user_id)
);
CREATE INDEX ON memberships (user_id);

CREATE VIEW active_memberships AS
SELECT team_id, user_id, role, joined_at FROM memberships WHERE status = 'active';

CREATE TABLE calendars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid UNIQUE REFERENCES accounts ON DELETE CASCADE,
  team_id uuid UNIQUE REFERENCES teams ON DELETE CASCADE,
  color text NOT NULL,
  CHECK (num_nonnulls(user_id, team_id) = 1)
);
