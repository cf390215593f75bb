-- Up Migration

-- A block belongs to the user, so it applies in all their organizations.
CREATE TABLE availability_blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    -- The first occurrence.
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    -- Set if the block repeats weekly: the zone in which it keeps its wall-clock time.
    weekly_timezone text,
    -- The last date on which an occurrence may start.
    weekly_last_date date CHECK (weekly_last_date IS NULL OR weekly_timezone IS NOT NULL),
    -- No occurrence ends after this instant. NULL if the block repeats indefinitely.
    expires_at timestamptz CHECK ((expires_at IS NULL) = (weekly_timezone IS NOT NULL AND weekly_last_date IS NULL)),
    created_at timestamptz NOT NULL
);

CREATE INDEX availability_blocks_user ON availability_blocks (user_id, expires_at);

CREATE TYPE reminder_kind AS ENUM ('answer_reminder', 'game_reminder', 'flag_reminder');

-- The date of each user's latest reminder of each kind. Only the process that advances it sends the reminder.
CREATE TABLE reminder_dates (
    org_id uuid NOT NULL REFERENCES organizations,
    user_id uuid NOT NULL REFERENCES users,
    kind reminder_kind NOT NULL,
    -- In the organization's time zone.
    sent_on date NOT NULL,
    PRIMARY KEY (org_id, user_id, kind)
);

CREATE TABLE answer_reminders (
    assignment_id uuid PRIMARY KEY REFERENCES assignments ON DELETE CASCADE,
    -- When the official was last reminded to answer this assignment.
    sent_at timestamptz,
    -- When an assigner last asked for a reminder during quiet hours.
    requested_at timestamptz
);

CREATE INDEX assignments_pending_by_start ON assignments (org_id, starts_at) WHERE status = 'pending';
