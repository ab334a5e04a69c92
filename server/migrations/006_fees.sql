CREATE TABLE expenses (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  event_id uuid UNIQUE REFERENCES events ON DELETE CASCADE,
  label text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  due_date date NOT NULL,
  due_date_follows_event boolean NOT NULL DEFAULT false,
  kind text NOT NULL CHECK (kind IN ('participation', 'membership', 'other')),
  created_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON expenses (team_id, due_date, id);
CREATE INDEX ON expenses (created_by);

CREATE TABLE payments (
  expense_id uuid NOT NULL REFERENCES expenses ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  status text NOT NULL CHECK (status IN ('unpaid', 'paid', 'waived')),
  amount integer NOT NULL CHECK (amount > 0),
  -- If true, a change to the expense's amount skips this line.
  has_custom_amount boolean NOT NULL DEFAULT false,
  paid_at timestamptz(3),
  method text CHECK (method IN ('cash', 'paypay', 'transfer')),
  marked_by uuid REFERENCES users,
  note text NOT NULL DEFAULT '',
  PRIMARY KEY (expense_id, user_id),
  CHECK ((status = 'paid') = (paid_at IS NOT NULL))
);
CREATE INDEX ON payments (user_id);
CREATE INDEX ON payments (marked_by) WHERE marked_by IS NOT NULL;
CREATE INDEX ON payments (expense_id, paid_at) INCLUDE (amount) WHERE status = 'paid';
CREATE INDEX ON payments (expense_id, user_id) WHERE status = 'unpaid';

-- The paid lines of deleted expenses whose money was not refunded. They stay in the books.
CREATE TABLE retained_payments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  expense_id uuid NOT NULL,
  label text NOT NULL,
  kind text NOT NULL,
  due_date date NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  amount integer NOT NULL,
  paid_at timestamptz(3) NOT NULL,
  method text
);
CREATE INDEX ON retained_payments (team_id);
CREATE INDEX ON retained_payments (user_id);

-- The state of a line after each change. expense_id has no foreign key, so that the log outlives
-- a deleted expense.
CREATE TABLE payment_log (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  expense_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  action text NOT NULL CHECK (action IN ('created', 'updated', 'repriced', 'deleted')),
  status text NOT NULL,
  amount integer NOT NULL,
  paid_at timestamptz(3),
  method text,
  note text NOT NULL,
  changed_by uuid NOT NULL REFERENCES users,
  changed_at timestamptz(3) NOT NULL
);
CREATE INDEX ON payment_log (team_id, expense_id);
CREATE INDEX ON payment_log (user_id);
CREATE INDEX ON payment_log (changed_by);

CREATE FUNCTION reject_payment_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'payment_log is append-only';
END $$;

-- The cascade from a deleted team runs at a trigger depth above 0, and is allowed.
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON payment_log
FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION reject_payment_log_change();

CREATE TABLE monthly_dues (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  label text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  due_day integer NOT NULL CHECK (due_day BETWEEN 1 AND 31),
  -- The first day of the earliest month that has no expense yet.
  next_month date NOT NULL,
  created_by uuid NOT NULL REFERENCES users
);
CREATE INDEX ON monthly_dues (team_id);
CREATE INDEX ON monthly_dues (created_by);
