import type { GameLabel } from '../../schemas/availability.schema.js';
import type { Conflict, ConflictCode, QualificationKind } from '../../schemas/candidate.schema.js';
import { MINUTE_MS } from '../../utils/time.js';

export const TRAVEL_TIME_MS = 30 * MINUTE_MS;

const FORBIDDEN_CODES: ConflictCode[] = ['in_crew', 'overlap', 'booked_elsewhere'];

/** Half-open, in epoch milliseconds: auto-assign compares millions of these, which is too slow with Date. */
export interface Interval {
    startMs: number;
    endMs: number;
}

/** A game on an official's schedule. Of a game in another organization only the interval is known. */
export interface Booking extends Interval {
    game?: GameLabel;
    /** The calendar day on which the game starts, in the organization's time zone. */
    day?: Interval;
    venueKey?: string;
}

/** A crew position to fill. Once filled, it is a booking. */
export interface Slot extends Booking {
    day: Interval;
    venueKey: string;
    leagueKey: string;
    roleId: string;
    /** The position in the crew. Crews list their most important role first. */
    slotIndex: number;
    declinedUserIds: string[];
}

export interface Official {
    userId: string;
    displayName: string;
    /** An empty list means no restriction. */
    roleIds: string[];
    leagueKeys: string[];
    venueKeys: string[];
    maxGamesPerDay: number;
    blocks: Interval[];
    bookings: Booking[];
}

/** Leagues and venues are matched without case. */
export function toNameKey(name: string): string {
    return name.toLowerCase();
}

/** The time between two intervals. It is negative if they overlap. */
export function getGapMs(first: Interval, second: Interval): number {
    return Math.max(first.startMs - second.endMs, second.startMs - first.endMs);
}

export function isInOrganization(booking: Booking): boolean {
    return booking.day !== undefined;
}

export function isSameDay(booking: Booking, slot: Slot): boolean {
    return booking.day?.startMs === slot.day.startMs;
}

export function isSameVenueAndDay(booking: Booking, slot: Slot): boolean {
    return isSameDay(booking, slot) && booking.venueKey === slot.venueKey;
}

/** True if one person cannot work both, because they overlap or leave too little time to change venue. */
export function hasTimeConflict(booking: Booking, slot: Slot): boolean {
    const gapMs = getGapMs(booking, slot);
    return gapMs < 0 || (gapMs < TRAVEL_TIME_MS && booking.venueKey !== slot.venueKey);
}

function isAllowed(allowedKeys: string[], key: string): boolean {
    return allowedKeys.length === 0 || allowedKeys.includes(key);
}

export function findMissingQualification(official: Official, slot: Slot): QualificationKind | undefined {
    if (!isAllowed(official.roleIds, slot.roleId)) return 'role';
    if (!isAllowed(official.leagueKeys, slot.leagueKey)) return 'league';
    if (!isAllowed(official.venueKeys, slot.venueKey)) return 'venue';
    return undefined;
}

export function isAtDailyLimit(official: Official, slot: Slot, bookings: Booking[]): boolean {
    const dayGameCount = bookings.reduce((count, booking) => count + Number(isSameDay(booking, slot)), 0);
    return dayGameCount >= official.maxGamesPerDay;
}

/**
 * The most serious reason not to give `slot` to `official`, or undefined if there is none.
 * The picker, auto-assign and the check before a proposal is applied all decide by this function.
 */
export function findConflict(official: Official, slot: Slot, bookings = official.bookings): Conflict | undefined {
    const overlap = bookings.find((booking) => getGapMs(booking, slot) < 0);
    if (overlap) return isInOrganization(overlap) ? { code: 'overlap', game: overlap.game } : { code: 'booked_elsewhere' };

    if (slot.declinedUserIds.includes(official.userId)) return { code: 'declined' };

    const block = official.blocks.find((interval) => getGapMs(interval, slot) < 0);
    if (block) return { code: 'blocked', is_all_day: block.startMs <= slot.day.startMs && block.endMs >= slot.day.endMs };

    const qualification = findMissingQualification(official, slot);
    if (qualification) return { code: 'not_qualified', qualification };

    if (isAtDailyLimit(official, slot, bookings)) return { code: 'daily_limit', max_games_per_day: official.maxGamesPerDay };

    const adjacentBooking = bookings.find((booking) => hasTimeConflict(booking, slot));
    return adjacentBooking && { code: 'travel_time', game: adjacentBooking.game };
}

/** An assigner may override every other conflict after a warning. */
export function isForbidden(conflict: Conflict): boolean {
    return FORBIDDEN_CODES.includes(conflict.code);
}
