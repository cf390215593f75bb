import { setImmediate } from 'node:timers/promises';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Official, Slot } from '../../src/services/assigning/eligibility.js';
import { runSteps } from '../../src/services/assigning/runSteps.js';
import { solveAssignments } from '../../src/services/assigning/solver/solve.js';
import { buildOfficial, buildSlot, listViolations, problemArbitrary } from '../support/solverProblems.js';

const PROPERTY_OPTIONS = { seed: 20270320, numRuns: 500 };

/** The proposed user id of each slot, in slot order. */
async function solveForUserIds(slots: Slot[], officials: Official[]) {
    const solution = await runSteps(solveAssignments(slots, officials));
    return slots.map((slot) => solution.get(slot)?.userId);
}

describe('solveAssignments, for any input', () => {
    it('breaks no rule', async () => {
        const property = fc.asyncProperty(problemArbitrary, async ({ slots, officials }) => {
            const userIds = await solveForUserIds(slots, officials);
            for (const official of officials) {
                const ownSlots = slots.filter((_slot, index) => userIds[index] === official.userId);
                expect(listViolations(official, ownSlots)).toEqual([]);
            }
        });
        await fc.assert(property, PROPERTY_OPTIONS);
    });

    it('leaves no slot open that an official could still take', async () => {
        const property = fc.asyncProperty(problemArbitrary, async ({ slots, officials }) => {
            const userIds = await solveForUserIds(slots, officials);
            const openSlots = slots.filter((_slot, index) => userIds[index] === undefined);
            for (const official of officials) {
                const ownSlots = slots.filter((_slot, index) => userIds[index] === official.userId);
                expect(openSlots.filter((slot) => listViolations(official, [...ownSlots, slot]).length === 0)).toEqual([]);
            }
        });
        await fc.assert(property, PROPERTY_OPTIONS);
    });

    it('returns the same proposal when called again', async () => {
        const property = fc.asyncProperty(problemArbitrary, async ({ slots, officials }) => {
            expect(await solveForUserIds(slots, officials)).toEqual(await solveForUserIds(slots, officials));
        });
        await fc.assert(property, PROPERTY_OPTIONS);
    });
});

describe('solveAssignments', () => {
    it('fills the first slot of every crew before a second one when officials run short', async () => {
        const slots = [0, 1, 0, 1].map((slotIndex) => buildSlot(9, { slotIndex }));
        const userIds = await solveForUserIds(slots, [buildOfficial('first'), buildOfficial('second')]);
        expect(userIds.map(Boolean)).toEqual([true, false, true, false]);
    });

    it('moves an earlier choice to fill another slot', async () => {
        // Each slot has two candidates, and taking the first free one in order leaves the last slot with none.
        const slots = ['u8', 'u10', 'u12'].map((leagueKey) => buildSlot(9, { leagueKey }));
        const officials = [
            buildOfficial('first', { leagueKeys: ['u8', 'u12'] }),
            buildOfficial('second', { leagueKeys: ['u10', 'u12'] }),
            buildOfficial('third', { leagueKeys: ['u8', 'u10'] }),
        ];
        expect((await solveForUserIds(slots, officials)).sort()).toEqual(['first', 'second', 'third']);
    });

    it('keeps each official at one venue', async () => {
        const slots = [buildSlot(9), buildSlot(9, { venueKey: 'south' }), buildSlot(14, { venueKey: 'south' }), buildSlot(14)];
        const userIds = await solveForUserIds(slots, [buildOfficial('first'), buildOfficial('second')]);
        expect(userIds).toEqual(['first', 'second', 'second', 'first']);
    });

    it('keeps each official at one venue when nobody has capacity for another game', async () => {
        const slots = [buildSlot(9), buildSlot(11), buildSlot(13, { venueKey: 'south' }), buildSlot(15, { venueKey: 'south' })];
        const officials = ['first', 'second'].map((userId) => buildOfficial(userId, { maxGamesPerDay: 2 }));
        const [north, laterNorth, south, laterSouth] = await solveForUserIds(slots, officials);
        expect([laterNorth, laterSouth]).toEqual([north, south]);
    });

    it('spreads the games evenly', async () => {
        const slots = [9, 11, 13, 15].map((hour) => buildSlot(hour));
        const userIds = await solveForUserIds(slots, [buildOfficial('first'), buildOfficial('second')]);
        expect(userIds.sort()).toEqual(['first', 'first', 'second', 'second']);
    });

    it('counts stored games toward the load', async () => {
        const officials = [buildOfficial('booked', { bookings: [buildSlot(7)] }), buildOfficial('free')];
        expect(await solveForUserIds([buildSlot(9)], officials)).toEqual(['free']);
    });
});

describe('runSteps', () => {
    it('lets a queued callback run before the steps end', async () => {
        let hasCallbackRun = false;
        void setImmediate().then(() => (hasCallbackRun = true));
        function* waitForCallback() {
            for (let stepCount = 0; stepCount < 10_000_000 && !hasCallbackRun; stepCount++) yield;
            return hasCallbackRun;
        }
        expect(await runSteps(waitForCallback())).toBe(true);
    });
});
