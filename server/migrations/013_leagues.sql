CREATE TABLE leagues (
  id uuid PRIMARY KEY,
  -- The order of entry, which orders the leagues of one date.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- The id of the create request, shared by the leagues that one turnout was split into.
  batch_id uuid NOT NULL,
  -- A, B, ... within a batch of several leagues.
  label text,
  name text NOT NULL DEFAULT '',
  team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE SET NULL,
  date date NOT NULL,
  best_of smallint NOT NULL CHECK (best_of IN (1, 3, 5, 7)),
  table_count smallint NOT NULL CHECK (table_count > 0),
  created_by uuid NOT NULL REFERENCES users
);
CREATE INDEX ON leagues (team_id, date, seq);
CREATE INDEX ON leagues (batch_id);
CREATE INDEX ON leagues (created_by);
CREATE INDEX ON leagues (event_id) WHERE event_id IS NOT NULL;

-- Results refer to player_index, so replacing user_id keeps a player's results.
CREATE TABLE league_players (
  league_id uuid NOT NULL REFERENCES leagues ON DELETE CASCADE,
  player_index smallint NOT NULL,
  user_id uuid REFERENCES users,
  guest_name text,
  guest_style text,
  PRIMARY KEY (league_id, player_index),
  CHECK (num_nonnulls(user_id, guest_name) = 1)
);
CREATE UNIQUE INDEX ON league_players (user_id, league_id);

-- A match, whose side A is the player index_a, or without match_id a forfeit by index_b.
CREATE TABLE league_results (
  id uuid PRIMARY KEY,
  league_id uuid NOT NULL,
  index_a smallint NOT NULL,
  index_b smallint NOT NULL,
  match_id uuid UNIQUE REFERENCES matches ON DELETE CASCADE,
  recorded_by uuid NOT NULL REFERENCES users,
  FOREIGN KEY (league_id, index_a) REFERENCES league_players ON DELETE CASCADE,
  FOREIGN KEY (league_id, index_b) REFERENCES league_players ON DELETE CASCADE,
  CHECK (index_a <> index_b)
);
CREATE UNIQUE INDEX ON league_results
  (league_id, least(index_a, index_b), greatest(index_a, index_b));
CREATE INDEX ON league_results (recorded_by);
