CREATE TABLE photos (
  user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  jpeg bytea NOT NULL
);
