CREATE TABLE notices (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- Names the occurrence, so that adding a notice twice stores it once.
  key text NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  -- A key of NOTICE_KINDS in core/notifications/kinds.js.
  kind text NOT NULL,
  -- A copy of the values in the wording, since the subject can change or be deleted.
  data jsonb NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  is_mailed boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, key)
);
CREATE INDEX ON notices (team_id);
CREATE INDEX ON notices (created_at);
