// Usage: node --import tsx dev/temporaryServer.ts [--demo]
// Runs the dev server on a new database and a free loopback port. Prints {"url": ...} when ready; SIGTERM drops the database.
import { parseArgs } from 'node:util';
import { stopOnSignal } from '../src/startServer.js';
import { MemoryMailer } from './memoryServices.js';
import { createTemporaryDatabase } from './postgres.js';
import { startDevServer } from './startDevServer.js';

const LOOPBACK_ADDRESS = '127.0.0.1';

const { values } = parseArgs({ options: { demo: { type: 'boolean', default: false } } });
const database = await createTemporaryDatabase();

const serverPromise = startDevServer({
    databaseUrl: database.url,
    host: LOOPBACK_ADDRESS,
    port: 0,
    publicHost: LOOPBACK_ADDRESS,
    mailer: new MemoryMailer(),
    includeDemoData: values.demo,
});

stopOnSignal(async () => {
    await (await serverPromise).stop();
    await database.drop();
}, console.error);

try {
    const { url } = await serverPromise;
    console.log(JSON.stringify({ url }));
} catch (error) {
    await database.drop();
    throw error;
}
