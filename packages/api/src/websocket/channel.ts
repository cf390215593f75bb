import { sql } from 'kysely';
import type { Database } from '../config/database.js';
import { splitIntoChunks } from '../utils/collections.js';

export const EVENT_CHANNEL = 'whistlebook_events';
// A NOTIFY payload must stay under 8,000 bytes, and an id takes 39.
const MAX_IDS_PER_MESSAGE = 150;

/** What one server process tells all processes through NOTIFY. */
export type ChannelMessage =
    { type: 'changed'; org_id: string; user_ids: string[] } | { type: 'sessions_ended'; session_ids: string[] };

async function publishMessages(db: Database, messages: ChannelMessage[]): Promise<void> {
    if (messages.length === 0) return;
    const payloads = messages.map((message) => JSON.stringify(message));
    await sql`SELECT pg_notify(${EVENT_CHANNEL}, payload) FROM unnest(${payloads}::text[]) AS payload`.execute(db);
}

/** Tells the sockets of `userIds` that the organization changed, once the transaction commits. */
export async function publishChange(db: Database, orgId: string, userIds: string[]): Promise<void> {
    const chunks = splitIntoChunks(userIds, MAX_IDS_PER_MESSAGE);
    await publishMessages(
        db,
        chunks.map((chunk) => ({ type: 'changed', org_id: orgId, user_ids: chunk }))
    );
}

/** Closes the sockets of `sessionIds`, once the transaction commits. */
export async function publishSessionsEnded(db: Database, sessionIds: string[]): Promise<void> {
    const chunks = splitIntoChunks(sessionIds, MAX_IDS_PER_MESSAGE);
    await publishMessages(
        db,
        chunks.map((chunk) => ({ type: 'sessions_ended', session_ids: chunk }))
    );
}
