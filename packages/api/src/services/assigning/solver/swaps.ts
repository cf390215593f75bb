import { groupBy } from '../../../utils/collections.js';
import { type Booking, findConflict, hasTimeConflict, isSameDay, type Slot } from '../eligibility.js';
import { assignSlot, getBookingsWithout, type Schedule, type SlotNode, type Steps, unassignSlot } from './plan.js';

// Bounds the work per slot when most games are at one venue.
const MAX_PARTNER_COUNT = 60;

/** The number of `bookings`, other than `ignored`, that are on the day of `slot` but at another venue. */
function countOtherVenueGames(slot: Slot, bookings: Booking[], ignored: Slot): number {
    let count = 0;
    for (const booking of bookings) {
        if (booking !== ignored && booking.venueKey !== slot.venueKey && isSameDay(booking, slot)) count++;
    }
    return count;
}

/** How many fewer of its games are split between venues if `schedule` takes `incoming` in place of `outgoing`. */
function getGain({ bookings }: Schedule, outgoing: Slot, incoming: Slot): number {
    return countOtherVenueGames(outgoing, bookings, outgoing) - countOtherVenueGames(incoming, bookings, outgoing);
}

function canReplace(schedule: Schedule, outgoing: SlotNode, incoming: SlotNode): boolean {
    return !findConflict(schedule.official, incoming.slot, getBookingsWithout(schedule, outgoing));
}

/** Exchanges the officials of the two slots if that is allowed and keeps them at fewer venues. Returns whether it did. */
function swapIfBetter(node: SlotNode, other: SlotNode): boolean {
    const schedule = node.assignee;
    const otherSchedule = other.assignee;
    if (!schedule || !otherSchedule || schedule === otherSchedule) return false;
    if (!isSameDay(other.slot, node.slot) || other.slot.venueKey === node.slot.venueKey) return false;
    if (getGain(schedule, node.slot, other.slot) + getGain(otherSchedule, other.slot, node.slot) <= 0) return false;
    if (!canReplace(schedule, node, other) || !canReplace(otherSchedule, other, node)) return false;

    unassignSlot(node);
    unassignSlot(other);
    assignSlot(node, otherSchedule);
    assignSlot(other, schedule);
    return true;
}

/** Offers `node` to the officials of `venueNodes`, in exchange for one of their slots at another venue that day. */
function swapWithinVenue(node: SlotNode, venueNodes: SlotNode[]): void {
    if (!node.assignee || countOtherVenueGames(node.slot, node.assignee.bookings, node.slot) === 0) return;
    const compatibleNodes = venueNodes.filter((venueNode) => !hasTimeConflict(venueNode.slot, node.slot));
    const partners = [...new Set(compatibleNodes.map((venueNode) => venueNode.assignee))].slice(0, MAX_PARTNER_COUNT);
    for (const partner of partners) {
        for (const other of partner?.proposedNodes ?? []) {
            if (swapIfBetter(node, other)) return;
        }
    }
}

/** Reduces changes of venue among officials who have no capacity for another game. Loads stay as they are. */
export function* swapToSameVenue(nodes: SlotNode[]): Steps {
    for (const venueNodes of groupBy(nodes, ({ slot }) => `${slot.day.startMs} ${slot.venueKey}`).values()) {
        for (const node of venueNodes) {
            swapWithinVenue(node, venueNodes);
            yield;
        }
    }
}
