import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { groupBy } from '../../utils/collections.js';

/** The time for which a game occupies an official. */
export interface Booking {
    user_id: string;
    org_id: string;
    game_id: string;
    league_event: string;
    starts_at: Date;
    ends_at: Date;
}

export interface BookingOverlap<Requested extends Booking> {
    requested: Requested;
    existing: Booking;
}

interface BookingChanges<Requested extends Booking> {
    /** The games whose stored rows no longer count, because `kept` and `requested` describe them. */
    replacedGameIds: Set<string>;
    kept: Booking[];
    requested: Requested[];
}

async function loadOverlappingBookings(db: Database, requested: Booking[]): Promise<Booking[]> {
    const ranges = JSON.stringify(requested, ['user_id', 'starts_at', 'ends_at']);
    const { rows } = await sql<Booking>`
        SELECT DISTINCT booked.user_id, booked.org_id, booked.game_id, games.league_event, booked.starts_at, booked.ends_at
        FROM json_to_recordset(${ranges}::json) AS requested (user_id uuid, starts_at timestamptz, ends_at timestamptz)
        JOIN assignments AS booked ON booked.occupies_time AND booked.user_id = requested.user_id
            AND tstzrange(booked.starts_at, booked.ends_at) && tstzrange(requested.starts_at, requested.ends_at)
        JOIN games ON games.id = booked.game_id
        ORDER BY booked.starts_at
    `.execute(db);
    return rows;
}

function isOverlapping(first: Booking, second: Booking): boolean {
    return first.starts_at.getTime() < second.ends_at.getTime() && second.starts_at.getTime() < first.ends_at.getTime();
}

/**
 * Returns the requested bookings that do not fit the final schedule, across all organizations. Of two requested
 * bookings that overlap, the later one in `requested` is returned, so the rest are free of overlaps.
 */
export async function findOverlaps<Requested extends Booking>(
    db: Database,
    { replacedGameIds, kept, requested }: BookingChanges<Requested>
): Promise<BookingOverlap<Requested>[]> {
    if (requested.length === 0) return [];
    const storedBookings = await loadOverlappingBookings(db, requested);
    const otherBookings = storedBookings.filter((booking) => !replacedGameIds.has(booking.game_id));
    const bookingsByUserId = groupBy([...kept, ...otherBookings], (booking) => booking.user_id);

    const overlaps: BookingOverlap<Requested>[] = [];
    for (const booking of requested) {
        const userBookings = bookingsByUserId.get(booking.user_id) ?? [];
        const existing = userBookings.find((other) => isOverlapping(booking, other));
        if (existing) overlaps.push({ requested: booking, existing });
        else userBookings.push(booking);
        bookingsByUserId.set(booking.user_id, userBookings);
    }
    return overlaps;
}
