import { type Booking, isSameDay, isSameVenueAndDay, type Slot } from '../eligibility.js';
import { assignSlot, hasCapacity, type Schedule, type SlotNode, type Steps, unassignSlot } from './plan.js';

// A change of venue costs as much as this many more games on the official's schedule.
const VENUE_CHANGE_COST = 10;
const IMPROVEMENT_PASS_COUNT = 3;

/** The cost of adding `slot` to `bookings`: the official's load in this organization, and a change of venue that day. */
function getCost(slot: Slot, bookings: Booking[]): number {
    const worksThatDay = bookings.some((booking) => isSameDay(booking, slot));
    const changesVenue = worksThatDay && !bookings.some((booking) => isSameVenueAndDay(booking, slot));
    const load = bookings.reduce((count, booking) => count + Number(booking.day !== undefined), 0);
    return load + (changesVenue ? VENUE_CHANGE_COST : 0);
}

/** The free candidate with the lowest cost. The first one wins a tie. */
export function findPreferredSchedule({ slot, candidates }: SlotNode): Schedule | undefined {
    let preferred: Schedule | undefined;
    let lowestCost = Infinity;
    for (const schedule of candidates) {
        if (!hasCapacity(schedule.official, slot, schedule.bookings)) continue;
        const cost = getCost(slot, schedule.bookings);
        if (cost < lowestCost) {
            preferred = schedule;
            lowestCost = cost;
        }
    }
    return preferred;
}

/** Gives each slot, in order, to its preferred free official. A filled slot stays filled, since its assignee is free for it. */
export function* assignToPreferred(nodes: SlotNode[]): Steps {
    for (const node of nodes) {
        unassignSlot(node);
        const schedule = findPreferredSchedule(node);
        if (schedule) assignSlot(node, schedule);
        yield;
    }
}

export function* improvePreferences(nodes: SlotNode[]): Steps {
    for (let pass = 0; pass < IMPROVEMENT_PASS_COUNT; pass++) yield* assignToPreferred(nodes);
    // The last pass may have freed an official for a slot that it had already visited.
    yield* assignToPreferred(nodes.filter((node) => !node.assignee));
}
