import { assignSlot, canDisplace, type SlotNode, type Steps, unassignSlot } from './plan.js';

/** Of the proposed slots whose official could take `node` instead, the one furthest down a crew, if it is below `node`. */
function findLaterSlot(node: SlotNode): SlotNode | undefined {
    let latest = node;
    for (const schedule of node.candidates) {
        for (const other of schedule.proposedNodes) {
            if (other.slot.slotIndex > latest.slot.slotIndex && canDisplace(schedule, node, other)) latest = other;
        }
    }
    return latest === node ? undefined : latest;
}

/** When officials run short, leaves a linesman's slot open before a referee's. The number of filled slots stays the same. */
export function* promoteToEarlierSlots(nodes: SlotNode[]): Steps {
    for (const node of nodes.toSorted((first, second) => first.slot.slotIndex - second.slot.slotIndex)) {
        if (node.assignee) continue;
        const laterNode = findLaterSlot(node);
        const schedule = laterNode?.assignee;
        if (laterNode && schedule) {
            unassignSlot(laterNode);
            assignSlot(node, schedule);
        }
        yield;
    }
}
