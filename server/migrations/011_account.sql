-- Sent messages go with the account, and a send that races the deletion cannot commit.
ALTER TABLE messages ADD FOREIGN KEY (sender_id) REFERENCES accounts ON DELETE CASCADE;
CREATE INDEX ON messages (sender_id);
