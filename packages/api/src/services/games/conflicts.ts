import { ApiError } from '../../errors.js';
import type { Overlap } from '../../schemas/game.schema.js';
import { groupBy } from '../../utils/collections.js';
import { formatTime } from '../../utils/format.js';
import type { Organization } from '../access.service.js';
import { findPreviousRow, type GamePlan } from './gamePlan.js';
import { loadOfficials, type Official } from './officials.js';
import { type Booking, type BookingOverlap, findOverlaps } from './overlaps.js';
import { reopenSlot } from './planGame.js';
import type { ScheduleScope } from './scope.js';
import { isHeld, occupiesTime } from './slotRows.js';
import type { SlotRow } from './storedGame.js';

const MAX_REPORTED_CONFLICT_COUNT = 20;

/** A slot of a plan that cannot have its official. */
export interface Conflict extends Overlap {
    code: 'assignment_overlap' | 'not_an_official';
    game_id: string;
    assignment_id: string;
    slot_index: number;
}

interface PlannedBooking extends Booking {
    plan: GamePlan;
    row: SlotRow;
}

function getPlannedBookings(plan: GamePlan): PlannedBooking[] {
    const { id: game_id, org_id, league_event, starts_at, ends_at, assignments } = plan.game;
    return assignments.flatMap((row) =>
        row.user_id && isHeld(row) ? { plan, row, user_id: row.user_id, org_id, game_id, league_event, starts_at, ends_at } : []
    );
}

/** A former official stays on the games that they worked, but is not offered one or moved into the future with one. */
function needsActiveOfficial({ plan, row }: PlannedBooking, now: Date): boolean {
    const previousRow = findPreviousRow(plan, row.id);
    if (!plan.previous || !previousRow || !isHeld(previousRow)) return true;
    return plan.previous.starts_at <= now && plan.game.starts_at > now;
}

function wasAlreadyBooked({ plan: { previous, game }, row }: PlannedBooking): boolean {
    const previousRow = previous?.assignments.find(({ id }) => id === row.id);
    if (!previous || !previousRow || !occupiesTime(previousRow, previous.status)) return false;
    return previous.starts_at <= game.starts_at && game.ends_at <= previous.ends_at;
}

/** Names the other game only if it belongs to `organization`. */
export function describeOverlap(
    { requested, existing }: BookingOverlap<Booking>,
    officials: Map<string, Official>,
    organization: Organization
): Overlap {
    const { user_id } = requested;
    const name = officials.get(user_id)?.name ?? 'This official';
    if (existing.org_id !== organization.id) {
        return { user_id, message: `${name} is booked elsewhere at that time.`, other_game: null };
    }
    if (existing.game_id === requested.game_id) {
        return { user_id, message: `${name} already has another slot in this game.`, other_game: null };
    }
    const { game_id, league_event, starts_at, ends_at } = existing;
    const times = `${formatTime(starts_at, organization.timezone)} – ${formatTime(ends_at, organization.timezone)}`;
    return {
        user_id,
        message: `${name} is already on ${league_event}, ${times}.`,
        other_game: { id: game_id, league_event, starts_at, ends_at },
    };
}

function describeInactiveOfficial({ user_id }: Booking, officials: Map<string, Official>): Overlap {
    const name = officials.get(user_id)?.name;
    const message = name ? `${name} is no longer one of your officials.` : 'Only your active officials can be assigned.';
    return { user_id, message, other_game: null };
}

function createConflict(code: Conflict['code'], { row }: PlannedBooking, description: Overlap): Conflict {
    return { code, game_id: row.game_id, assignment_id: row.id, slot_index: row.slot_index, ...description };
}

/** Checks the schedule that results from all `plans` together, in at most two queries. Writes nothing. */
export async function findConflicts({ db, organization, now }: ScheduleScope, plans: GamePlan[]): Promise<Conflict[]> {
    const bookings = plans.flatMap(getPlannedBookings);
    const userIds = bookings.map((booking) => booking.user_id);
    const officials = await loadOfficials(db, organization.id, userIds);
    const isInactive = (booking: PlannedBooking): boolean =>
        !officials.get(booking.user_id)?.is_active && needsActiveOfficial(booking, now);

    const occupying = bookings.filter((booking) => !isInactive(booking) && occupiesTime(booking.row, booking.plan.game.status));
    const overlaps = await findOverlaps(db, {
        replacedGameIds: new Set(plans.map((plan) => plan.game.id)),
        kept: occupying.filter(wasAlreadyBooked),
        requested: occupying.filter((booking) => !wasAlreadyBooked(booking)),
    });
    return [
        ...bookings
            .filter(isInactive)
            .map((booking) => createConflict('not_an_official', booking, describeInactiveOfficial(booking, officials))),
        ...overlaps.map((overlap) =>
            createConflict('assignment_overlap', overlap.requested, describeOverlap(overlap, officials, organization))
        ),
    ];
}

export function requireNoConflicts(allConflicts: Conflict[]): void {
    const conflicts = allConflicts.slice(0, MAX_REPORTED_CONFLICT_COUNT);
    const [first] = conflicts;
    if (!first) return;
    const fields = conflicts.map(({ slot_index, message }) => ({ field: `slots.${slot_index}.user_id`, message }));
    throw new ApiError(first.code, first.message, { fields, conflicts });
}

/** Returns `plans`, in the same order, with the slot of each conflict unfilled. */
export function reopenConflictingSlots(plans: GamePlan[], conflicts: Conflict[]): GamePlan[] {
    const conflictsByGameId = groupBy(conflicts, (conflict) => conflict.game_id);
    const reopenConflict = (plan: GamePlan, { assignment_id, code }: Conflict): GamePlan =>
        reopenSlot(plan, assignment_id, code === 'assignment_overlap' ? 'overlap' : 'member_revoked');
    return plans.map((plan) => (conflictsByGameId.get(plan.game.id) ?? []).reduce(reopenConflict, plan));
}
