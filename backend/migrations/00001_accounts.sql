-- +goose Up
CREATE TABLE organisations (
    id                        uuid PRIMARY KEY,
    name                      varchar(120) NOT NULL CHECK (name <> ''),
    invite_code               text NOT NULL CHECK (char_length(invite_code) = 6),
    -- Part of every ticket's ETag. Incremented when a member's display name changes.
    names_version             bigint NOT NULL DEFAULT 0,
    resolution_minutes_low    integer NOT NULL DEFAULT 10080 CHECK (resolution_minutes_low > 0),
    resolution_minutes_medium integer NOT NULL DEFAULT 4320 CHECK (resolution_minutes_medium > 0),
    resolution_minutes_high   integer NOT NULL DEFAULT 1440 CHECK (resolution_minutes_high > 0),
    resolution_minutes_urgent integer NOT NULL DEFAULT 240 CHECK (resolution_minutes_urgent > 0),
    emergency_number          varchar(30) CHECK (emergency_number <> ''),
    created_at                timestamptz NOT NULL
);
-- The predicate is always true. It makes the index partial, so that PostgreSQL does not treat
-- invite_code as a key whose update blocks the foreign key checks of concurrent ticket writes.
CREATE UNIQUE INDEX organisations_invite_code_key ON organisations (invite_code)
    WHERE invite_code IS NOT NULL;

-- Rows are never deleted, because tickets and events refer to removed and deleted users.
CREATE TABLE users (
    id            uuid PRIMARY KEY,
    org_id        uuid NOT NULL REFERENCES organisations,
    email         text NOT NULL,
    password_hash text NOT NULL,
    display_name  varchar(80) NOT NULL CHECK (display_name <> ''),
    -- display_name in lower case without accents, for ordering and search.
    folded_name   text COLLATE "C" NOT NULL DEFAULT '',
    role          text NOT NULL CHECK (role IN ('reporter', 'technician', 'supervisor')),
    state         text NOT NULL DEFAULT 'active' CHECK (state IN ('active', 'removed', 'deleted')),
    notify_low    boolean NOT NULL DEFAULT true,
    notify_medium boolean NOT NULL DEFAULT true,
    notify_high   boolean NOT NULL DEFAULT true,
    created_at    timestamptz NOT NULL,
    CHECK ((state = 'deleted') = (email = '')),
    CHECK (state = 'active' OR password_hash = '')
);
CREATE UNIQUE INDEX users_active_email_key ON users (email) WHERE state = 'active';
CREATE INDEX users_active_role_idx ON users (org_id, role) WHERE state = 'active';
CREATE INDEX users_active_name_idx ON users (org_id, folded_name, id) WHERE state = 'active';

CREATE TABLE sessions (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL REFERENCES users,
    token_hash   bytea NOT NULL UNIQUE,
    created_at   timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_idx ON sessions (user_id);

CREATE TABLE reset_codes (
    user_id              uuid PRIMARY KEY REFERENCES users,
    -- NULL when the operator issued the code.
    issuer_id            uuid REFERENCES users,
    code_hash            bytea NOT NULL,
    failed_attempt_count integer NOT NULL,
    expires_at           timestamptz NOT NULL
);

CREATE TABLE deletion_requests (
    id           uuid PRIMARY KEY,
    user_id      uuid NOT NULL UNIQUE REFERENCES users,
    state        text NOT NULL CHECK (state IN ('pending', 'done')),
    requested_at timestamptz NOT NULL,
    scheduled_at timestamptz NOT NULL
);

CREATE TABLE rate_limit_counters (
    kind          text NOT NULL,
    -- Empty in the counter of all attempts from ip_address.
    email_hash    bytea NOT NULL,
    ip_address    text NOT NULL,
    attempt_count integer NOT NULL CHECK (attempt_count >= 0),
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (email_hash, kind, ip_address)
);
