import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { runner } from 'node-pg-migrate';
import type { Database } from '../config/database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';

function discardLogMessage(): void {}

/** Brings the job queue's schema and the application's schema up to date. Returns the names of the migrations applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardLogMessage) });
    const applied = await runner({
        databaseUrl,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: MIGRATIONS_TABLE,
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: discardLogMessage,
    });
    return applied.map((migration) => migration.name);
}

async function getAppliedMigrations(db: Database): Promise<string[]> {
    const table = await sql`SELECT 1 WHERE to_regclass(${MIGRATIONS_TABLE}) IS NOT NULL`.execute(db);
    if (table.rows.length === 0) return [];
    const { rows } = await sql<{ name: string }>`SELECT name FROM ${sql.table(MIGRATIONS_TABLE)}`.execute(db);
    return rows.map((row) => row.name);
}

export async function findPendingMigrations(db: Database): Promise<string[]> {
    const appliedNames = await getAppliedMigrations(db);
    const fileNames = await readdir(MIGRATIONS_DIRECTORY);
    return fileNames.map((fileName) => parse(fileName).name).filter((name) => !appliedNames.includes(name));
}
