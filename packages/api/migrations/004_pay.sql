-- Up Migration

CREATE TYPE stub_status AS ENUM ('draft', 'issued');
CREATE TYPE pay_line_kind AS ENUM ('base', 'fee', 'deduction');

CREATE TABLE pay_stubs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    org_id uuid NOT NULL REFERENCES organizations,
    user_id uuid NOT NULL REFERENCES users,
    period_start date NOT NULL,
    period_end date NOT NULL CHECK (period_end >= period_start),
    status stub_status NOT NULL DEFAULT 'draft',
    version integer NOT NULL DEFAULT 1,
    gross_cents bigint NOT NULL CHECK (gross_cents >= 0),
    deductions_cents bigint NOT NULL CHECK (deductions_cents >= 0),
    net_cents bigint NOT NULL CHECK (net_cents = gross_cents - deductions_cents),
    -- The number of base lines.
    game_count integer NOT NULL DEFAULT 0,
    -- The names and currency with which the stub was issued.
    official_name text NOT NULL,
    organization_name text NOT NULL,
    currency text NOT NULL,
    issued_at timestamptz,
    created_at timestamptz NOT NULL,
    CHECK ((status = 'issued') = (issued_at IS NOT NULL)),
    CHECK (status = 'draft' OR net_cents >= 0),
    UNIQUE (id, status)
);

CREATE INDEX pay_stubs_user_issued ON pay_stubs (user_id, issued_at, id) WHERE status = 'issued';
CREATE INDEX pay_stubs_org_issued ON pay_stubs (org_id, issued_at, id) WHERE status = 'issued';
CREATE INDEX pay_stubs_drafts ON pay_stubs (org_id, user_id) WHERE status = 'draft';

CREATE TABLE pay_lines (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    stub_id uuid NOT NULL,
    -- A copy of the stub's status, for the unique index. The foreign key's cascade keeps it equal.
    stub_status stub_status NOT NULL DEFAULT 'draft',
    line_index integer NOT NULL CHECK (line_index BETWEEN 0 AND 999),
    assignment_id uuid REFERENCES assignments,
    kind pay_line_kind NOT NULL,
    label text NOT NULL CHECK (label <> ''),
    amount_cents amount_cents NOT NULL CHECK (amount_cents > 0),
    -- The game's local date and the role, as issued. NULL without assignment_id.
    game_date date,
    role_name text,
    FOREIGN KEY (stub_id, stub_status) REFERENCES pay_stubs (id, status) ON UPDATE CASCADE ON DELETE CASCADE,
    UNIQUE (stub_id, line_index),
    CHECK (kind <> 'base' OR assignment_id IS NOT NULL),
    CHECK (kind <> 'deduction' OR assignment_id IS NULL)
);

CREATE UNIQUE INDEX pay_lines_one_issued_per_assignment ON pay_lines (assignment_id) WHERE stub_status = 'issued';
CREATE INDEX pay_lines_assignment ON pay_lines (assignment_id) WHERE assignment_id IS NOT NULL;

ALTER TABLE assignments ADD FOREIGN KEY (paid_stub_id) REFERENCES pay_stubs;
-- Without it, deleting a draft scans assignments to check the foreign key.
CREATE INDEX assignments_paid_stub ON assignments (paid_stub_id) WHERE paid_stub_id IS NOT NULL;
CREATE INDEX assignments_unconfirmed ON assignments (org_id, starts_at, id) WHERE status = 'pending' AND worked;

CREATE FUNCTION reject_issued_stub_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION '% on % rejected: an issued stub is read-only', TG_OP, TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END;
$$;

CREATE TRIGGER issued_stub_read_only BEFORE UPDATE OR DELETE ON pay_stubs
    FOR EACH ROW WHEN (OLD.status = 'issued') EXECUTE FUNCTION reject_issued_stub_change();
CREATE TRIGGER issued_line_read_only BEFORE UPDATE OR DELETE ON pay_lines
    FOR EACH ROW WHEN (OLD.stub_status = 'issued') EXECUTE FUNCTION reject_issued_stub_change();
CREATE TRIGGER issued_line_not_inserted BEFORE INSERT ON pay_lines
    FOR EACH ROW WHEN (NEW.stub_status = 'issued') EXECUTE FUNCTION reject_issued_stub_change();
CREATE TRIGGER line_not_moved_to_issued_stub BEFORE UPDATE OF stub_id ON pay_lines
    FOR EACH ROW WHEN (NEW.stub_status = 'issued' AND NEW.stub_id <> OLD.stub_id) EXECUTE FUNCTION reject_issued_stub_change();
-- TRUNCATE fires no row triggers. The foreign key makes a TRUNCATE of pay_stubs include pay_lines.
CREATE TRIGGER lines_not_truncated BEFORE TRUNCATE ON pay_lines
    FOR EACH STATEMENT EXECUTE FUNCTION reject_issued_stub_change();
