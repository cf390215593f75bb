import { parseDatabaseUrl, readSettingsOrExit } from './config/settings.js';
import { migrateDatabase } from './db/migrations.js';

const appliedNames = await migrateDatabase(readSettingsOrExit(parseDatabaseUrl));
console.log(appliedNames.length > 0 ? `Applied ${appliedNames.join(', ')}` : 'The database is up to date');
