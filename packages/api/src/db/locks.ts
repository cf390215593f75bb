import { sql } from 'kysely';
import type { Database } from '../config/database.js';

/** Serializes the transactions of all server processes that pass the same `key`, for state that has no row to lock. */
export async function acquireAdvisoryLock(db: Database, key: string): Promise<void> {
    await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(db);
}
