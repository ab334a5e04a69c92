CREATE TABLE feeds (
  user_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  -- Not hashed, so that its owner can add the same address to another calendar later.
  secret text NOT NULL UNIQUE
);
