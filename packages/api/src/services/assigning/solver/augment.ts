import { assignSlot, canDisplace, type SlotNode, type Steps, unassignSlot } from './plan.js';
import { findPreferredSchedule } from './preferences.js';

// The search is bounded by work and not by time, so that the same input always gives the same proposal.
const MAX_CANDIDATE_CHECK_COUNT = 2_000_000;
// A slot whose distance reaches this is left open.
const MAX_DISTANCE = 100;

/** Of the proposed slots whose official could take `node` instead, the one with the lowest distance. */
function findNodeToDisplace(node: SlotNode): SlotNode | undefined {
    let nearest: SlotNode | undefined;
    for (const schedule of node.candidates) {
        for (const other of schedule.proposedNodes) {
            if (other.distance < (nearest?.distance ?? Infinity) && canDisplace(schedule, node, other)) nearest = other;
        }
        if (nearest?.distance === 0) break;
    }
    return nearest;
}

/** Fills `node`, if need be in exchange for one other slot. Returns the slot that is open afterwards, if any. */
function fillByDisplacement(node: SlotNode): SlotNode | undefined {
    const freeSchedule = findPreferredSchedule(node);
    if (freeSchedule) {
        assignSlot(node, freeSchedule);
        return undefined;
    }
    const displaced = findNodeToDisplace(node);
    const schedule = displaced?.assignee;
    if (!displaced || !schedule) {
        node.distance += 1;
        return node;
    }
    unassignSlot(displaced);
    assignSlot(node, schedule);
    node.distance = Math.max(node.distance, displaced.distance) + 1;
    return displaced;
}

/**
 * Fills open slots along augmenting paths: an open slot displaces a proposed one, which is then retried with another
 * official, until one is free. As in push-relabel matching, a slot's distance rises each time it has no free candidate,
 * so that later paths avoid it. No step lowers the number of filled slots.
 */
export function* fillByAugmentingPaths(nodes: SlotNode[]): Steps {
    const queue = nodes.filter((node) => !node.assignee && node.candidates.length > 0);
    let checkCount = 0;
    // The iterator also visits the nodes that are pushed during the loop.
    for (const node of queue) {
        const openedNode = fillByDisplacement(node);
        if (openedNode && openedNode.distance < MAX_DISTANCE) queue.push(openedNode);
        checkCount += node.candidates.length;
        if (checkCount > MAX_CANDIDATE_CHECK_COUNT) return;
        yield;
    }
}
