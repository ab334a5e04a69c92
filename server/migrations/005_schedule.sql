CREATE TABLE events (
  id uuid PRIMARY KEY,
  calendar_id uuid NOT NULL REFERENCES calendars ON DELETE CASCADE,
  -- Shared by the events that one request created. Null for a single event.
  series_id uuid,
  title text NOT NULL,
  -- For an all-day event, the midnights of start_date and end_date in TIME_ZONE.
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  -- Set only for all-day events. end_date is exclusive.
  start_date date,
  end_date date,
  place text NOT NULL DEFAULT '',
  note text NOT NULL DEFAULT '',
  is_practice boolean NOT NULL DEFAULT false,
  attendance_enabled boolean NOT NULL DEFAULT false,
  response_deadline timestamptz(3),
  -- response_deadline, or else starts_at. Null while attendance is off.
  answers_close_at timestamptz(3),
  -- When the server reminds members without an answer. Null once it has.
  auto_request_at timestamptz(3),
  -- Null unless the event is cancelled.
  cancelled_at timestamptz(3),
  cancel_reason text NOT NULL DEFAULT '',
  created_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL,
  CHECK (ends_at > starts_at),
  CHECK ((start_date IS NULL) = (end_date IS NULL))
);
CREATE INDEX ON events (calendar_id, starts_at);
-- A range query scans the index above from 7 days before the range, and finds longer events here.
CREATE INDEX ON events (calendar_id, ends_at) WHERE ends_at - starts_at > interval '168 hours';
CREATE INDEX ON events (series_id, starts_at) WHERE series_id IS NOT NULL;
CREATE INDEX ON events (auto_request_at) WHERE auto_request_at IS NOT NULL;

CREATE TABLE attendance (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  answer text NOT NULL CHECK (answer IN ('yes', 'no', 'maybe')),
  note text NOT NULL DEFAULT '',
  -- The arrival time minus the time spent in the phone's outbox.
  answered_at timestamptz(3) NOT NULL,
  answered_by uuid NOT NULL REFERENCES users,
  outbox_id uuid,
  outbox_seq bigint,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON attendance (user_id);

-- A visitor is a users row with no account and no membership.
CREATE TABLE visitors (
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  added_by uuid NOT NULL REFERENCES users,
  PRIMARY KEY (event_id, user_id)
);
CREATE INDEX ON visitors (user_id);

-- Erases a removed visitor's name, unless a payment or a match still refers to it.
CREATE FUNCTION delete_visitor_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM users u
  WHERE u.id = OLD.user_id
    AND NOT EXISTS (SELECT FROM accounts WHERE user_id = u.id)
    AND NOT EXISTS (SELECT FROM memberships WHERE user_id = u.id);
  RETURN NULL;
EXCEPTION WHEN foreign_key_violation THEN
  RETURN NULL;
END $$;

-- Deleting a users row checks each of these foreign keys.
CREATE INDEX ON events (created_by);
CREATE INDEX ON attendance (answered_by);
CREATE INDEX ON visitors (added_by);

-- Deferred, so that it runs after the cascades from a deleted event or team.
CREATE CONSTRAINT TRIGGER delete_user AFTER DELETE ON visitors
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION delete_visitor_user();

-- The reminders that admins have sent to members without an answer.
CREATE TABLE reply_requests (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
  -- In TIME_ZONE.
  requested_on date NOT NULL,
  notified_count integer NOT NULL,
  unreachable_count integer NOT NULL
);
CREATE INDEX ON reply_requests (event_id, requested_on);
