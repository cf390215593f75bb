import type { TestProject } from 'vitest/node';
import { createTemporaryDatabase } from '../../dev/postgres.js';
import { migrateDatabase } from '../../src/db/migrations.js';

declare module 'vitest' {
    export interface ProvidedContext {
        templateDatabaseName: string;
    }
}

/** Migrates one database, which each test file then clones. */
export default async function createTemplateDatabase(project: TestProject) {
    const template = await createTemporaryDatabase();
    await migrateDatabase(template.url);
    project.provide('templateDatabaseName', template.name);
    return template.drop;
}
