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
