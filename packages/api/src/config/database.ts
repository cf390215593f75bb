import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { enablePreparedStatements } from '../db/preparedStatements.js';
import type { DB } from '../db/schema.generated.js';

/** A connection pool or an open transaction. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 10_000;
const DEFAULT_POOL_SIZE = 10;
// The default random_page_cost assumes spinning disks, and makes the planner scan a whole table for a few hundred ids.
// JIT compilation takes longer than the queries here run.
const PLANNER_SETTINGS = 'SET random_page_cost = 1.1; SET jit = off';

// By default pg parses a date in the process's time zone and returns a bigint as a string.
pg.types.setTypeParser(pg.types.builtins.DATE, (value) => value);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function getConnectionOptions(databaseUrl: string): pg.ClientConfig {
    return {
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        keepAlive: true,
        keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    };
}

export function createPool(databaseUrl: string, logger: Logger, maxConnectionCount = DEFAULT_POOL_SIZE): pg.Pool {
    const pool = new pg.Pool({
        ...getConnectionOptions(databaseUrl),
        max: maxConnectionCount,
        onConnect: (client) => client.query(PLANNER_SETTINGS),
    });
    const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'PostgreSQL connection failed');
    // An 'error' event without a listener would end the process when PostgreSQL restarts.
    pool.on('error', logConnectionError);
    pool.on('connect', (client) => client.on('error', logConnectionError));
    return pool;
}

export function createDatabase(pool: pg.Pool): Database {
    return new Kysely<DB>({ dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }) });
}
