CREATE TABLE events (
  id uuid PRIMARY KEY,
  calendar_id uuid NOT NULL REFERENCES calendars ON DELETE CASCADE,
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
