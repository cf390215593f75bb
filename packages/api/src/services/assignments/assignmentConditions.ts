import { sql } from 'kysely';

// These conditions are for a query that includes `assignments`.

/** The SQL equivalent of `canAnswer`. */
export const isAnswerable = sql<boolean>`(
    assignments.status = 'pending' AND (assignments.game_status = 'scheduled' OR assignments.worked)
)`;

/** Base pay or a cancellation fee is owed and on no issued stub. It matches the index assignments_unpaid. */
export const isAwaitingStub = sql<boolean>`(
    assignments.paid_stub_id IS NULL AND (assignments.earned_cents > 0 OR assignments.cancellation_fee_cents > 0)
)`;
