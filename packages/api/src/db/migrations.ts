import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

function discardLogMessage(): void {}

/** Brings the job queue's schema and the application's schema up to date. Returns the names of the migrations applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardLogMessage) });
    const applied = await runner({
        databaseUrl,
        dir: MIGRATIONS_DIRECTORY,
        direction: 'up',
        migrationsTable: 'schema_migrations',
        singleTransaction: true,
        advisoryLockMode: 'wait',
        log: discardLogMessage,
    });
    return applied.map((migration) => migration.name);
}
