ALTER TABLE teams
  ADD fiscal_start_month integer NOT NULL DEFAULT 4 CHECK (fiscal_start_month BETWEEN 1 AND 12),
  -- The balance before every record. It has no date, so each year opens where the last one closed.
  ADD opening_balance integer NOT NULL DEFAULT 0;

CREATE TABLE cashbook_entries (
  id uuid PRIMARY KEY,
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  date date NOT NULL,
  -- One of ENTRY_KINDS in core/books/kinds.js, which also says whether it is income or spending.
  kind text NOT NULL,
  label text NOT NULL,
  amount integer NOT NULL CHECK (amount > 0),
  updated_at timestamptz(3) NOT NULL
);
CREATE INDEX ON cashbook_entries (team_id, date);
