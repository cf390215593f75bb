import type { Official, Slot } from '../eligibility.js';
import { fillByAugmentingPaths } from './augment.js';
import { createSchedule, createSlotNode, type SlotNode, type Steps } from './plan.js';
import { assignToPreferred, improvePreferences } from './preferences.js';
import { promoteToEarlierSlots } from './promotion.js';

/** The proposed official of each filled slot. */
type Solution = Map<Slot, Official>;

/**
 * Fills as many slots as it can, then prefers each crew's first slots, one venue a day and an even load.
 * Deterministic; changes neither argument.
 * Pass plain object literals: Node 20 gives each `{ ...other, extra }` its own hidden class, which slows this many times over.
 */
export function* solveAssignments(slots: Slot[], officials: Official[]): Steps<Solution> {
    const schedules = officials.map(createSchedule);
    const nodes: SlotNode[] = [];
    for (const slot of slots) {
        nodes.push(createSlotNode(slot, schedules));
        yield;
    }

    const mostConstrainedFirst = nodes.toSorted((first, second) => first.candidates.length - second.candidates.length);
    yield* assignToPreferred(mostConstrainedFirst);
    yield* fillByAugmentingPaths(mostConstrainedFirst);
    yield* improvePreferences(nodes);
    yield* promoteToEarlierSlots(nodes);
    // The last two phases may have freed an official for a slot that they had already visited.
    yield* assignToPreferred(nodes.filter((node) => !node.assignee));

    return new Map(nodes.flatMap(({ slot, assignee }) => (assignee ? [[slot, assignee.official]] : [])));
}
