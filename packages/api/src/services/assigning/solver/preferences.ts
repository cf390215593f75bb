import { isSameDay, isSameVenueAndDay, type Slot } from '../eligibility.js';
import { assignSlot, hasCapacity, type Schedule, type SlotNode, type Steps, unassignSlot } from './plan.js';
import { swapToSameVenue } from './swaps.js';

// A change of venue costs as much as this many more games on the official's schedule.
const VENUE_CHANGE_COST = 10;
const IMPROVEMENT_PASS_COUNT = 3;

/** The cost of adding `slot` to a schedule: its load, and a change of venue that day. */
function getCost(slot: Slot, { bookings, load }: Schedule): number {
    const worksThatDay = bookings.some((booking) => isSameDay(booking, slot));
    const changesVenue = worksThatDay && !bookings.some((booking) => isSameVenueAndDay(booking, slot));
    return load + (changesVenue ? VENUE_CHANGE_COST : 0);
}

/** The free candidate with the lowest cost. `incumbent`, which must be free, wins a tie; otherwise the first one does. */
export function findPreferredSchedule({ slot, candidates }: SlotNode, incumbent?: Schedule): Schedule | undefined {
    let preferred = incumbent;
    let lowestCost = incumbent ? getCost(slot, incumbent) : Infinity;
    for (const schedule of candidates) {
        // The load is a lower bound on the cost, and the quickest check.
        if (schedule.load >= lowestCost || !hasCapacity(schedule.official, slot, schedule.bookings)) continue;
        const cost = getCost(slot, schedule);
        if (cost < lowestCost) {
            preferred = schedule;
            lowestCost = cost;
        }
    }
    return preferred;
}

/** Gives each slot, in order, to its preferred free official. A filled slot stays filled. */
export function* assignToPreferred(nodes: SlotNode[]): Steps {
    for (const node of nodes) {
        const incumbent = node.assignee;
        unassignSlot(node);
        const schedule = findPreferredSchedule(node, incumbent);
        if (schedule) assignSlot(node, schedule);
        yield;
    }
}

export function* improvePreferences(nodes: SlotNode[]): Steps {
    for (let pass = 0; pass < IMPROVEMENT_PASS_COUNT; pass++) {
        yield* assignToPreferred(nodes);
        yield* swapToSameVenue(nodes);
    }
}
