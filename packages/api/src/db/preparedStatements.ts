import { type PostgresPool, type PostgresPoolClient, sql } from 'kysely';
import type pg from 'pg';

const PREPARED_MARKER = '/* prepared */';

/**
 * Ends a query that each connection parses and plans once: `query.modifyEnd(asPrepared)`. Use it for frequent lookups by
 * key whose text has few variants. Name the columns, since a prepared `select *` fails once a migration adds one.
 */
export const asPrepared = sql.raw(PREPARED_MARKER);

const statementNameByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
    if (!text.endsWith(PREPARED_MARKER)) return undefined;
    const name = statementNameByText.get(text) ?? `statement_${statementNameByText.size}`;
    statementNameByText.set(text, name);
    return name;
}

function wrapClient(client: pg.PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({ name: getStatementName(text), text, values });
    // Kysely calls the other overload of query() only for cursors, which are not configured.
    return { query: query as unknown as PostgresPoolClient['query'], release: (destroy) => client.release(destroy) };
}

/** pg prepares a query that has a name, and Kysely has no option to pass one. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
    return { connect: async () => wrapClient(await pool.connect()), end: () => pool.end() };
}
