-- A person. Only those with a row in accounts can sign in.
CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- Empty until the profile is set up.
  display_name text NOT NULL DEFAULT '',
  play_style text,
  racket text NOT NULL DEFAULT '',
  rubber text NOT NULL DEFAULT '',
  region text,
  region_detail text NOT NULL DEFAULT '',
  -- Written with the profile, from buildSearchText in core/profile/search.js.
  search_text text NOT NULL DEFAULT '',
  discoverable boolean NOT NULL DEFAULT false,
  -- The secret in the photo's address. A new photo gets a new one.
  photo_id uuid UNIQUE,
  language text NOT NULL DEFAULT 'ja',
  created_at timestamptz(3) NOT NULL
);

CREATE TABLE accounts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  email text NOT NULL UNIQUE,
  email_confirmed boolean NOT NULL DEFAULT false,
  password_hash text NOT NULL,
  push_enabled boolean NOT NULL DEFAULT true,
  event_lead_minutes integer NOT NULL DEFAULT 60,
  unpaid_reminder boolean NOT NULL DEFAULT true,
  email_enabled boolean NOT NULL DEFAULT true
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  last_used_at timestamptz(3) NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE mailed_codes (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  purpose text NOT NULL,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, purpose)
);
