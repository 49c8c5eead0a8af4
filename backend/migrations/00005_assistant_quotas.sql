-- +goose Up

-- One row per user, holding the count of the latest UTC day on which they sent a message.
CREATE TABLE assistant_quotas (
    user_id       uuid PRIMARY KEY REFERENCES users,
    day           date NOT NULL,
    message_count integer NOT NULL CHECK (message_count > 0)
);
