// Apart from migrations.ts, so that the server does not load node-pg-migrate, which takes 10 MB.
import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import type { Database } from '../config/database.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
export const MIGRATIONS_TABLE = 'schema_migrations';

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
