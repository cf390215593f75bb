import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const DATABASE_MISSING_CODE = '3D000';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://localhost:5432/whistlebook_dev';

// Like psql, connect as the operating system's user if the address names none. Child processes inherit this.
process.env.PGUSER ??= userInfo().username;

export interface TemporaryDatabase {
    name: string;
    url: string;
    drop(): Promise<void>;
}

/** The address of the database `name` on the same server as DEV_DATABASE_URL. */
function getDatabaseUrl(name: string): string {
    const url = new URL(DEV_DATABASE_URL);
    url.pathname = `/${name}`;
    return url.toString();
}

async function runAdminQuery(text: string, values?: unknown[]): Promise<pg.QueryResult> {
    const client = new pg.Client(getDatabaseUrl('postgres'));
    await client.connect();
    try {
        return await client.query(text, values);
    } finally {
        await client.end();
    }
}

export async function createTemporaryDatabase(templateName = 'template1'): Promise<TemporaryDatabase> {
    const name = `whistlebook_tmp_${randomBytes(6).toString('hex')}`;
    await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`);
    return {
        name,
        url: getDatabaseUrl(name),
        drop: async () => {
            await runAdminQuery(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
        },
    };
}

/** Creates the database of DEV_DATABASE_URL unless it exists. */
export async function createDevDatabaseIfMissing(): Promise<void> {
    const client = new pg.Client(DEV_DATABASE_URL);
    try {
        await client.connect();
    } catch (error) {
        if (!(error instanceof pg.DatabaseError && error.code === DATABASE_MISSING_CODE)) throw error;
        await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(client.database ?? '')}`);
    } finally {
        await client.end();
    }
}
