import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY, MIGRATIONS_TABLE } from './pendingMigrations.js';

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
