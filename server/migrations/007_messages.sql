-- pg_trgm is a trusted extension, so the database owner need not be a superuser.
CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE INDEX ON users USING gin (search_text gin_trgm_ops) WHERE discoverable;
CREATE INDEX ON users (display_name, id) WHERE discoverable;
CREATE INDEX ON users (region, display_name, id) WHERE discoverable;

-- Previews and unread counts are derived from messages, so deleting a message corrects both.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  started_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  started_at timestamptz(3) NOT NULL,
  started_as_teammates boolean NOT NULL,
  last_seq integer NOT NULL DEFAULT 0,
  last_message_at timestamptz(3) NOT NULL,
  -- Whatever deletes messages must increment this. Phones then drop their cached history.
  revision integer NOT NULL DEFAULT 0
);
CREATE INDEX ON conversations (started_by, started_at);

-- Two rows a conversation. The primary key allows one conversation a pair.
CREATE TABLE conversation_members (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  other_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  read_seq integer NOT NULL DEFAULT 0,
  -- The last message that a digest mail has reported.
  mailed_seq integer NOT NULL DEFAULT 0,
  PRIMARY KEY (user_id, other_user_id),
  UNIQUE (conversation_id, user_id),
  CHECK (user_id <> other_user_id)
);
CREATE INDEX ON conversation_members (other_user_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL,
  seq integer NOT NULL,
  -- Sent messages go with the account, and a send that races the deletion cannot commit.
  sender_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  recipient_id uuid NOT NULL,
  text text NOT NULL,
  sent_at timestamptz(3) NOT NULL,
  UNIQUE (conversation_id, seq),
  FOREIGN KEY (conversation_id, sender_id)
    REFERENCES conversation_members (conversation_id, user_id) ON DELETE CASCADE
);
CREATE INDEX ON messages (conversation_id, sender_id, seq);
CREATE INDEX ON messages (sender_id);
CREATE INDEX ON messages (sent_at);

CREATE TABLE blocks (
  user_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_user_id)
);
CREATE INDEX ON blocks (blocked_user_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY,
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reason text NOT NULL,
  note text NOT NULL,
  -- Copies taken at the time of the report, since the originals can change or be deleted.
  profile jsonb NOT NULL,
  messages jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
