import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { createTemporaryDatabase } from '../dev/postgres.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { createOpenApiDocument } from './openapi.js';

async function writeDatabaseTypes(): Promise<void> {
    const database = await createTemporaryDatabase();
    try {
        await migrateDatabase(database.url);
        execFileSync('kysely-codegen', { env: { ...process.env, DATABASE_URL: database.url }, stdio: 'inherit' });
    } finally {
        await database.drop();
    }
}

await writeDatabaseTypes();
await writeFile('openapi.json', `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
