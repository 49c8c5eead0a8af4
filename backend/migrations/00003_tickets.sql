-- +goose Up
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gin;

CREATE TYPE ticket_category AS ENUM
    ('electrical', 'plumbing', 'hvac', 'cleaning', 'security', 'structural', 'it', 'other');
CREATE TYPE ticket_priority AS ENUM ('low', 'medium', 'high', 'urgent');
-- The order matters: status <= 'in_progress' selects the active tickets.
CREATE TYPE ticket_status AS ENUM ('open', 'in_progress', 'resolved', 'closed');
CREATE TYPE ticket_source AS ENUM ('form', 'ai_chat');
CREATE TYPE ticket_event_type AS ENUM
    ('created', 'status_changed', 'assigned', 'priority_changed', 'comment', 'edited');
CREATE TYPE attachment_kind AS ENUM ('photo', 'video');
CREATE TYPE notification_kind AS ENUM
    ('created', 'status', 'assignment', 'comment', 'priority', 'reminder');

CREATE FUNCTION get_resolution_target(organisation organisations, priority ticket_priority)
RETURNS interval LANGUAGE sql IMMUTABLE AS $$
    SELECT make_interval(mins => CASE priority
        WHEN 'low' THEN organisation.resolution_minutes_low
        WHEN 'medium' THEN organisation.resolution_minutes_medium
        WHEN 'high' THEN organisation.resolution_minutes_high
        WHEN 'urgent' THEN organisation.resolution_minutes_urgent
    END)
$$;

-- A row rather than a sequence, because a rollback must return its number.
CREATE TABLE ticket_counters (
    org_id      uuid PRIMARY KEY REFERENCES organisations,
    last_number integer NOT NULL
);

CREATE TABLE tickets (
    id          uuid PRIMARY KEY,
    org_id      uuid NOT NULL REFERENCES organisations,
    number      integer NOT NULL,
    -- Incremented by every change to the ticket, its events or its attachments.
    version     integer NOT NULL DEFAULT 1,
    category    ticket_category NOT NULL,
    priority    ticket_priority NOT NULL,
    status      ticket_status NOT NULL,
    source      ticket_source NOT NULL,
    reporter_id uuid NOT NULL REFERENCES users,
    assignee_id uuid REFERENCES users,
    created_at  timestamptz NOT NULL,
    updated_at  timestamptz NOT NULL,
    due_at      timestamptz NOT NULL,
    resolved_at timestamptz,
    closed_at   timestamptz,
    reminded_at timestamptz,
    title       varchar(80) NOT NULL,
    location    varchar(120) NOT NULL,
    description varchar(2000) NOT NULL,
    -- The number, title, location and description, with case and accents folded.
    search_text text NOT NULL,
    UNIQUE (org_id, number),
    CONSTRAINT tickets_work_has_assignee
        CHECK (assignee_id IS NOT NULL OR status IN ('open', 'closed'))
);

-- One index per scope and filter, each in the list's order (updated_at, id). The columns after
-- those let a rare combination of filters skip rows without reading them from the table.
CREATE INDEX tickets_org_idx ON tickets (org_id, updated_at, id);
CREATE INDEX tickets_status_idx ON tickets (org_id, status, updated_at, id, priority, category);
CREATE INDEX tickets_priority_idx ON tickets (org_id, priority, updated_at, id, status, category);
CREATE INDEX tickets_category_idx ON tickets (org_id, category, updated_at, id, status, priority);
CREATE INDEX tickets_priority_category_idx
    ON tickets (org_id, priority, category, updated_at, id, status);
CREATE INDEX tickets_reporter_idx
    ON tickets (org_id, reporter_id, updated_at, id, status, priority, category);
CREATE INDEX tickets_reporter_status_idx
    ON tickets (org_id, reporter_id, status, updated_at, id, priority, category);
CREATE INDEX tickets_assignee_idx
    ON tickets (org_id, assignee_id, updated_at, id, status, priority, category)
    WHERE assignee_id IS NOT NULL;
CREATE INDEX tickets_assignee_status_idx
    ON tickets (org_id, assignee_id, status, updated_at, id, priority, category)
    WHERE assignee_id IS NOT NULL;
CREATE INDEX tickets_unassigned_idx
    ON tickets (org_id, updated_at, id, due_at, priority, category, reporter_id)
    WHERE status = 'open' AND assignee_id IS NULL;
CREATE INDEX tickets_active_idx
    ON tickets (org_id, updated_at, id, due_at, status, priority, category, assignee_id)
    WHERE status <= 'in_progress';
CREATE INDEX tickets_search_idx ON tickets USING gin (org_id, search_text gin_trgm_ops);

-- A member belongs to one organisation. Without these statistics, the planner expects less than one
-- ticket per member, and chooses among the member's indexes arbitrarily.
CREATE STATISTICS tickets_reporter_statistics (dependencies) ON reporter_id, org_id FROM tickets;
CREATE STATISTICS tickets_assignee_statistics (dependencies) ON assignee_id, org_id FROM tickets;

-- The references to tickets below are deferred so that a create can insert the ticket last, and
-- hold its counter's lock for one statement.
CREATE TABLE ticket_events (
    id          uuid PRIMARY KEY,
    ticket_id   uuid NOT NULL REFERENCES tickets DEFERRABLE INITIALLY DEFERRED,
    -- The order of receipt, which clocks on several replicas cannot give.
    sequence    bigint GENERATED ALWAYS AS IDENTITY,
    actor_id    uuid NOT NULL REFERENCES users,
    assignee_id uuid REFERENCES users,
    occurred_at timestamptz NOT NULL,
    created_at  timestamptz NOT NULL,
    type        ticket_event_type NOT NULL,
    from_value  text,
    to_value    text,
    text        varchar(2000)
);

CREATE INDEX ticket_events_ticket_idx ON ticket_events (ticket_id, sequence);

CREATE TABLE attachments (
    id            uuid PRIMARY KEY,
    ticket_id     uuid NOT NULL REFERENCES tickets,
    uploader_id   uuid NOT NULL REFERENCES users,
    kind          attachment_kind NOT NULL,
    content_type  text NOT NULL,
    storage_key   text NOT NULL UNIQUE,
    size_bytes    bigint NOT NULL CHECK (size_bytes > 0),
    duration_sec  integer,
    has_thumbnail boolean NOT NULL,
    created_at    timestamptz NOT NULL
);

CREATE INDEX attachments_ticket_idx ON attachments (ticket_id, created_at, id);
CREATE INDEX attachments_uploader_idx ON attachments (uploader_id);

CREATE TABLE notifications (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid NOT NULL REFERENCES users,
    ticket_id  uuid NOT NULL REFERENCES tickets DEFERRABLE INITIALLY DEFERRED,
    -- NULL for a reminder, which no event causes.
    event_id   uuid REFERENCES ticket_events,
    kind       notification_kind NOT NULL,
    priority   ticket_priority NOT NULL,
    created_at timestamptz NOT NULL,
    read       boolean NOT NULL DEFAULT false
);

CREATE INDEX notifications_user_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_unread_idx ON notifications (user_id, kind) WHERE NOT read;
