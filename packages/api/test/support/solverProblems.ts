import fc from 'fast-check';
import type { Interval, Official, Slot } from '../../src/services/assigning/eligibility.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/utils/time.js';

const USER_IDS = ['ana', 'ben', 'cal', 'dev', 'eli', 'fay'];
const ROLE_IDS = ['referee', 'linesman'];
const LEAGUE_KEYS = ['u8', 'u10'];
const VENUE_KEYS = ['north', 'south', 'east'];

/** A referee slot that starts `startHour` hours after the epoch. */
export function buildSlot(
    startHour: number,
    { durationHours = 1.5, ...values }: Partial<Slot> & { durationHours?: number } = {}
): Slot {
    const dayStartMs = Math.floor(startHour / 24) * DAY_MS;
    return {
        startMs: startHour * HOUR_MS,
        endMs: (startHour + durationHours) * HOUR_MS,
        day: { startMs: dayStartMs, endMs: dayStartMs + DAY_MS },
        venueKey: 'north',
        leagueKey: 'u8',
        roleId: 'referee',
        slotIndex: 0,
        declinedUserIds: [],
        ...values,
    };
}

export function buildOfficial(userId: string, values: Partial<Official> = {}): Official {
    return {
        userId,
        displayName: userId,
        roleIds: [],
        leagueKeys: [],
        venueKeys: [],
        maxGamesPerDay: 4,
        blocks: [],
        bookings: [],
        ...values,
    };
}

// Quarter hours around one midnight, so that exact boundaries and changes of date are frequent.
const slotArbitrary = fc
    .record({
        startHour: fc.integer({ min: 18 * 4, max: 30 * 4 }).map((quarterCount) => quarterCount / 4),
        durationHours: fc.constantFrom(0.25, 1, 1.5, 3),
        roleId: fc.constantFrom(...ROLE_IDS),
        slotIndex: fc.nat(2),
        leagueKey: fc.constantFrom(...LEAGUE_KEYS),
        venueKey: fc.constantFrom(...VENUE_KEYS),
        declinedUserIds: fc.subarray(USER_IDS, { maxLength: 2 }),
    })
    .map(({ startHour, ...values }) => buildSlot(startHour, values));

const intervalArbitrary = slotArbitrary.map(({ startMs, endMs }) => ({ startMs, endMs }));

const officialValuesArbitrary = fc.record({
    roleIds: fc.subarray(ROLE_IDS),
    leagueKeys: fc.subarray(LEAGUE_KEYS),
    venueKeys: fc.subarray(VENUE_KEYS),
    maxGamesPerDay: fc.integer({ min: 1, max: 4 }),
    blocks: fc.array(intervalArbitrary, { maxLength: 2 }),
    // A bare interval is a game in another organization.
    bookings: fc.array(fc.oneof(slotArbitrary, intervalArbitrary), { maxLength: 2 }),
});

export const problemArbitrary = fc.record({
    slots: fc.array(slotArbitrary, { maxLength: 25, size: 'max' }),
    officials: fc
        .array(officialValuesArbitrary, { maxLength: USER_IDS.length })
        .map((valuesList) => valuesList.map((values, index) => buildOfficial(USER_IDS[index], values))),
});

function hasOverlap(first: Interval, second: Interval, marginMs = 0) {
    return first.startMs < second.endMs + marginMs && second.startMs < first.endMs + marginMs;
}

/** The rules that giving `slots` to `official` breaks. It shares no code with the solver's eligibility rules. */
export function listViolations(official: Official, slots: Slot[]) {
    const isExcluded = (keys: string[], key: string) => keys.length > 0 && !keys.includes(key);
    const getDayIndex = (interval: Interval) => Math.floor(interval.startMs / DAY_MS);

    return slots.flatMap((slot, index) => {
        const otherGames = [...official.bookings, ...slots.toSpliced(index, 1)];
        const sameDayGames = otherGames.filter((game) => game.day && getDayIndex(game) === getDayIndex(slot));
        const isViolatedByRule = {
            role: isExcluded(official.roleIds, slot.roleId),
            league: isExcluded(official.leagueKeys, slot.leagueKey),
            venue: isExcluded(official.venueKeys, slot.venueKey),
            declined: slot.declinedUserIds.includes(official.userId),
            blocked: official.blocks.some((block) => hasOverlap(block, slot)),
            overlap: otherGames.some((game) => hasOverlap(game, slot)),
            travelTime: otherGames.some((game) => game.venueKey !== slot.venueKey && hasOverlap(game, slot, 30 * MINUTE_MS)),
            dailyLimit: sameDayGames.length + 1 > official.maxGamesPerDay,
        };
        return Object.keys(isViolatedByRule).filter((rule) => isViolatedByRule[rule]);
    });
}
