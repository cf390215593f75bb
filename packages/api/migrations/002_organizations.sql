-- Up Migration

CREATE TYPE member_role AS ENUM ('official', 'assigner');
CREATE TYPE membership_status AS ENUM ('invited', 'active', 'declined', 'revoked');
CREATE DOMAIN amount_cents AS integer CHECK (VALUE BETWEEN 0 AND 100000000);

CREATE TABLE organizations (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (name <> ''),
    currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    timezone text NOT NULL,
    reminders_enabled boolean NOT NULL DEFAULT true,
    -- Incremented by every write to the organization; part of the /sync ETag.
    data_version bigint NOT NULL DEFAULT 0,
    created_by uuid NOT NULL REFERENCES users,
    created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    -- NULL until the first acceptance, so that an invite reveals nothing about an existing account.
    user_id uuid REFERENCES users,
    role member_role NOT NULL,
    status membership_status NOT NULL,
    -- NULL once the member's account is deleted.
    invited_email text CHECK (invited_email = lower(invited_email)),
    invited_name text,
    invited_at timestamptz NOT NULL,
    -- An empty array means no restriction.
    qualified_role_ids uuid[] NOT NULL DEFAULT '{}',
    qualified_leagues text[] NOT NULL DEFAULT '{}',
    qualified_venues text[] NOT NULL DEFAULT '{}',
    max_games_per_day integer NOT NULL DEFAULT 4 CHECK (max_games_per_day BETWEEN 1 AND 20),
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, user_id, role),
    UNIQUE (invited_email, org_id, role),
    CHECK (status <> 'active' OR user_id IS NOT NULL)
);

CREATE INDEX memberships_user ON memberships (user_id);
CREATE INDEX memberships_active_assigners ON memberships (org_id) WHERE role = 'assigner' AND status = 'active';

-- One row per invite request, for the daily limit per inviting user.
CREATE TABLE invite_batches (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    invite_count integer NOT NULL CHECK (invite_count > 0),
    created_at timestamptz NOT NULL
);

CREATE INDEX invite_batches_user ON invite_batches (user_id, created_at);

CREATE TABLE officiating_roles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL CHECK (name <> ''),
    base_rate_cents amount_cents NOT NULL,
    -- Creation order within the organization.
    sort_index bigint GENERATED ALWAYS AS IDENTITY,
    retired_at timestamptz,
    UNIQUE (org_id, id)
);

CREATE UNIQUE INDEX officiating_roles_name ON officiating_roles (org_id, lower(name)) WHERE retired_at IS NULL;

CREATE TABLE league_templates (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    -- Matched to games.league_event without case.
    name text NOT NULL CHECK (name <> ''),
    duration_min integer NOT NULL CHECK (duration_min BETWEEN 15 AND 600),
    -- The officiating role of each slot, in slot order.
    crew_role_ids uuid[] NOT NULL CHECK (cardinality(crew_role_ids) <= 20)
);

CREATE UNIQUE INDEX league_templates_name ON league_templates (org_id, lower(name));

CREATE TABLE league_template_rates (
    template_id uuid NOT NULL REFERENCES league_templates ON DELETE CASCADE,
    officiating_role_id uuid NOT NULL REFERENCES officiating_roles ON DELETE CASCADE,
    rate_cents amount_cents NOT NULL,
    PRIMARY KEY (template_id, officiating_role_id)
);
