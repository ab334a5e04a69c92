CREATE TABLE matches (
  id uuid PRIMARY KEY,
  -- The order of entry, which orders the matches of one date.
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- A team match has team_id, and a personal match has owner_id.
  team_id uuid REFERENCES teams ON DELETE CASCADE,
  owner_id uuid REFERENCES accounts ON DELETE CASCADE,
  event_id uuid REFERENCES events ON DELETE SET NULL,
  date date NOT NULL,
  format text NOT NULL CHECK (format IN ('singles', 'doubles')),
  -- [{a, b}] in the order played.
  games jsonb NOT NULL,
  recorded_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(team_id, owner_id) = 1)
);
CREATE INDEX ON matches (team_id, date, seq);
CREATE INDEX ON matches (owner_id, date, seq) WHERE owner_id IS NOT NULL;
CREATE INDEX ON matches (event_id) WHERE event_id IS NOT NULL;
CREATE INDEX ON matches (recorded_by);

-- The rows of listPlayerResults in core/matches/results.js, replaced on every write of the match.
CREATE TABLE match_players (
  match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
  side text NOT NULL CHECK (side IN ('A', 'B')),
  side_index smallint NOT NULL CHECK (side_index IN (0, 1)),
  user_id uuid REFERENCES users,
  guest_name text,
  guest_style text,
  -- The remaining columns are derived, so that a team's statistics need no join to matches.
  team_id uuid,
  date date NOT NULL,
  format text NOT NULL,
  breakdown text CHECK (breakdown IN ('outsiders', 'styles', 'pairs')),
  partner_id uuid,
  opponent_id uuid,
  opponent_guest_style text,
  wins smallint NOT NULL,
  losses smallint NOT NULL,
  game_difference smallint NOT NULL,
  deuce_wins smallint NOT NULL,
  deuce_losses smallint NOT NULL,
  deciding_wins smallint NOT NULL,
  deciding_losses smallint NOT NULL,
  PRIMARY KEY (match_id, side, side_index),
  CHECK (num_nonnulls(user_id, guest_name) = 1)
);
CREATE UNIQUE INDEX ON match_players (user_id, match_id);
CREATE INDEX ON match_players (team_id, date)
  INCLUDE (format, user_id, wins, losses, game_difference);
CREATE INDEX ON match_players (team_id, breakdown, date)
  INCLUDE (format, user_id, partner_id, opponent_id, opponent_guest_style, wins, losses,
    game_difference, deuce_wins, deuce_losses, deciding_wins, deciding_losses)
  WHERE breakdown IS NOT NULL;

-- A cache of replayOutcomes in core/matches/ratings.js, for the team's matches up to date.
CREATE TABLE rating_checkpoints (
  team_id uuid PRIMARY KEY REFERENCES teams ON DELETE CASCADE,
  date date NOT NULL,
  checkpoint json NOT NULL
);

CREATE FUNCTION invalidate_rating_checkpoint() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF 'styles' IN (OLD.breakdown, NEW.breakdown) THEN
    DELETE FROM rating_checkpoints
    WHERE team_id = coalesce(NEW.team_id, OLD.team_id) AND date >= least(NEW.date, OLD.date);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER invalidate_ratings AFTER INSERT OR UPDATE OR DELETE ON match_players
FOR EACH ROW EXECUTE FUNCTION invalidate_rating_checkpoint();
