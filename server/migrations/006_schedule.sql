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
  attendance_enabled boolean NOT NULL DEFAULT false,
  response_deadline timestamptz(3),
  created_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL,
  CHECK (ends_at > starts_at),
  CHECK ((start_date IS NULL) = (end_date IS NULL))
);
CREATE INDEX ON events (calendar_id, starts_at);
