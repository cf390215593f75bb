-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE game_status AS ENUM ('scheduled', 'completed', 'canceled');
CREATE TYPE assignment_status AS ENUM ('unfilled', 'pending', 'accepted', 'declined', 'removed');
CREATE TYPE removal_reason AS ENUM ('reassigned', 'cleared', 'slot_deleted', 'game_canceled', 'member_revoked', 'overlap');

CREATE TABLE games (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    starts_at timestamptz NOT NULL,
    duration_min integer NOT NULL CHECK (duration_min BETWEEN 15 AND 600),
    ends_at timestamptz NOT NULL CHECK (ends_at - starts_at = duration_min * interval '1 minute'),
    venue_name text NOT NULL,
    venue_address text NOT NULL,
    playing_field_name text,
    league_event text NOT NULL,
    home_team text,
    away_team text,
    game_number text,
    notes text,
    status game_status NOT NULL DEFAULT 'scheduled',
    version integer NOT NULL DEFAULT 1,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL,
    UNIQUE (id, org_id, starts_at, ends_at, status)
);

-- With status, the index alone answers the list of game days.
CREATE INDEX games_by_start ON games (org_id, starts_at, id) INCLUDE (status);
CREATE INDEX games_scheduled_by_end ON games (org_id, ends_at) WHERE status = 'scheduled';
-- For the suggestions, which read only the first entry of each venue or league.
CREATE INDEX games_by_venue ON games (org_id, lower(venue_name), (venue_address = ''), starts_at DESC);
CREATE INDEX games_by_league ON games (org_id, lower(league_event), starts_at, id);

-- A row is one person's turn in a crew slot. Earlier turns remain, with status 'removed'.
CREATE TABLE assignments (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL,
    game_id uuid NOT NULL,
    slot_index integer NOT NULL CHECK (slot_index BETWEEN 0 AND 19),
    -- True for the row that represents the slot now, including the removed rows of a canceled game.
    is_current boolean NOT NULL DEFAULT true,
    officiating_role_id uuid NOT NULL,
    user_id uuid REFERENCES users,
    status assignment_status NOT NULL,
    offered_at timestamptz,
    responded_at timestamptz,
    decline_reason text CHECK (char_length(decline_reason) <= 200),
    removal_reason removal_reason,
    status_before_removal assignment_status,
    worked boolean NOT NULL DEFAULT false,
    rate_cents_snapshot amount_cents,
    cancellation_fee_cents amount_cents NOT NULL DEFAULT 0,
    -- The issued stub that pays this row's base rate or cancellation fee.
    paid_stub_id uuid,

    -- Copies of the game's columns, for the exclusion constraint. The foreign key's cascade keeps them equal.
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    game_status game_status NOT NULL,

    occupies_time boolean NOT NULL GENERATED ALWAYS AS (
        status IN ('pending', 'accepted') AND (game_status <> 'completed' OR worked)
    ) STORED,
    -- The base pay that this row has earned, paid or not.
    earned_cents integer NOT NULL GENERATED ALWAYS AS (
        CASE WHEN status = 'accepted' AND worked AND game_status = 'completed' THEN rate_cents_snapshot ELSE 0 END
    ) STORED,

    FOREIGN KEY (game_id, org_id, starts_at, ends_at, game_status)
        REFERENCES games (id, org_id, starts_at, ends_at, status) ON UPDATE CASCADE,
    FOREIGN KEY (org_id, officiating_role_id) REFERENCES officiating_roles (org_id, id),
    CHECK (status = 'removed' OR (status = 'unfilled') = (user_id IS NULL)),
    CHECK (status <> 'accepted' OR rate_cents_snapshot IS NOT NULL),
    CHECK ((status = 'removed') = (removal_reason IS NOT NULL)),
    CHECK (is_current OR status = 'removed'),
    CHECK (cancellation_fee_cents = 0 OR removal_reason IS NOT DISTINCT FROM 'game_canceled'),

    -- Both are deferred to the commit, so that one transaction can reorder slots or swap the times of two games.
    CONSTRAINT assignments_one_current_row EXCLUDE (game_id WITH =, slot_index WITH =)
        WHERE (is_current) DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT assignments_no_overlap EXCLUDE USING gist (user_id WITH =, tstzrange(starts_at, ends_at) WITH &&)
        WHERE (occupies_time) DEFERRABLE INITIALLY DEFERRED
);

CREATE INDEX assignments_game ON assignments (game_id);
CREATE INDEX assignments_open ON assignments (game_id) WHERE status IN ('unfilled', 'declined');
-- Without it, deleting a role scans assignments to check the foreign key.
CREATE INDEX assignments_role ON assignments (org_id, officiating_role_id);
CREATE INDEX assignments_user_by_start ON assignments (user_id, starts_at) WHERE user_id IS NOT NULL;
CREATE INDEX assignments_current_by_start ON assignments (org_id, starts_at) WHERE is_current;
CREATE INDEX assignments_unpaid ON assignments (org_id, user_id)
    WHERE paid_stub_id IS NULL AND (earned_cents > 0 OR cancellation_fee_cents > 0);
