import {
    type Booking,
    findConflict,
    hasTimeConflict,
    isAtDailyLimit,
    isInOrganization,
    type Official,
    type Slot,
} from '../eligibility.js';

/** An official's schedule while the solver runs. */
export interface Schedule {
    official: Official;
    /** The stored bookings and the proposed slots. */
    bookings: Booking[];
    proposedNodes: SlotNode[];
    /** The number of stored and proposed games in this organization. */
    load: number;
}

export interface SlotNode {
    slot: Slot;
    /** The schedules that could take the slot if nothing else were proposed. */
    candidates: Schedule[];
    assignee?: Schedule;
    /** A lower estimate of how many reassignments it takes to move the slot to another official. */
    distance: number;
}

/** A solver phase. It yields often, so that its caller can let other work run. */
export type Steps<Result = void> = Generator<void, Result>;

export function createSchedule(official: Official): Schedule {
    const load = official.bookings.filter(isInOrganization).length;
    return { official, bookings: [...official.bookings], proposedNodes: [], load };
}

export function createSlotNode(slot: Slot, schedules: Schedule[]): SlotNode {
    return { slot, candidates: schedules.filter(({ official }) => !findConflict(official, slot)), distance: 0 };
}

/** For a candidate of `slot`, which has passed the rules that do not depend on other proposals. */
export function hasCapacity(official: Official, slot: Slot, bookings: Booking[]): boolean {
    return !bookings.some((booking) => hasTimeConflict(booking, slot)) && !isAtDailyLimit(official, slot, bookings);
}

export function getBookingsWithout(schedule: Schedule, node: SlotNode): Booking[] {
    return schedule.bookings.filter((booking) => booking !== node.slot);
}

/** True if `schedule` could take `node` after giving up `other`. */
export function canDisplace(schedule: Schedule, node: SlotNode, other: SlotNode): boolean {
    // Rejects most pairs before the bookings are copied.
    if (schedule.proposedNodes.some((third) => third !== other && hasTimeConflict(third.slot, node.slot))) return false;
    return hasCapacity(schedule.official, node.slot, getBookingsWithout(schedule, other));
}

export function assignSlot(node: SlotNode, schedule: Schedule): void {
    node.assignee = schedule;
    schedule.bookings.push(node.slot);
    schedule.proposedNodes.push(node);
    schedule.load += 1;
}

export function unassignSlot(node: SlotNode): void {
    const schedule = node.assignee;
    if (!schedule) return;
    node.assignee = undefined;
    schedule.bookings = getBookingsWithout(schedule, node);
    schedule.proposedNodes = schedule.proposedNodes.filter((other) => other !== node);
    schedule.load -= 1;
}
