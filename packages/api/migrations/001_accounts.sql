-- Up Migration

CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL once the account is deleted; the row remains for the organizations' books.
    email text UNIQUE CHECK (email = lower(email)),
    display_name text CHECK (display_name <> ''),
    notifications_enabled boolean NOT NULL DEFAULT true,
    push_id text UNIQUE,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    -- The session that registered push_id.
    push_session_id uuid,
    calendar_token_hash bytea UNIQUE,
    has_calendar_feed boolean NOT NULL GENERATED ALWAYS AS (calendar_token_hash IS NOT NULL) STORED,
    created_at timestamptz NOT NULL,
    deleted_at timestamptz,
    CHECK ((email IS NULL) = (deleted_at IS NOT NULL)),
    CHECK (num_nulls(push_id, push_platform, push_session_id) IN (0, 3))
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    token_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    last_used_at timestamptz NOT NULL
);

CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_last_used ON sessions (last_used_at);

CREATE TABLE sign_in_codes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The three hashes are keyed with AUTH_SECRET.
    email_hash bytea NOT NULL,
    ip_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    voided_at timestamptz
);

CREATE INDEX sign_in_codes_email ON sign_in_codes (email_hash, created_at);
