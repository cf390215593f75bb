import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';
import { asPrepared } from '../src/db/preparedStatements.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

/** Runs `query` twice on one connection, and counts that connection's prepared statements that contain `alias`. */
function countPreparedStatements(query, alias: string) {
    return server.context.db.connection().execute(async (connection) => {
        await query.execute(connection);
        await query.execute(connection);
        const { rows } = await sql`SELECT name FROM pg_prepared_statements WHERE strpos(statement, ${alias}) > 0`.execute(
            connection
        );
        return rows.length;
    });
}

describe('asPrepared', () => {
    it('prepares a query once per connection', async () => {
        expect(await countPreparedStatements(sql`SELECT 1 AS marked_query ${asPrepared}`, 'marked_query')).toBe(1);
    });

    it('leaves other queries unprepared', async () => {
        expect(await countPreparedStatements(sql`SELECT 1 AS plain_query`, 'plain_query')).toBe(0);
    });
});
