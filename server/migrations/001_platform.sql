-- Every id that a create has used. It outlives the thing created, so that a late repeat of the
-- create cannot bring a deleted thing back.
CREATE TABLE used_ids (
  id uuid PRIMARY KEY
);

-- The shape that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Socket.IO payloads too long for NOTIFY, on their way to the other processes.
CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);

-- One row for each connection that listens for broadcasts. The connection holds an advisory lock on
-- its id and a clean shutdown deletes the row, so an unlocked row means that broadcasts were lost.
CREATE TABLE broadcast_listeners (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY
);
