-- +goose Up
-- Tickets hold their location as text, so no table refers to this one.
CREATE TABLE locations (
    id        uuid PRIMARY KEY,
    org_id    uuid NOT NULL REFERENCES organisations,
    name      varchar(120) NOT NULL,
    -- Equal for names that differ only in case and spacing.
    match_key text COLLATE "C" NOT NULL,
    -- The folded name with zero-padded numbers.
    sort_key  text COLLATE "C" NOT NULL,
    UNIQUE (org_id, match_key)
);
