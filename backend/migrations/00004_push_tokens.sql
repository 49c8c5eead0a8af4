-- +goose Up
-- A token belongs to a session, so it is deleted with the session.
CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    user_id    uuid NOT NULL REFERENCES users,
    token      text NOT NULL UNIQUE,
    platform   text NOT NULL CHECK (platform IN ('android', 'ios'))
);
CREATE INDEX push_tokens_user_idx ON push_tokens (user_id);
