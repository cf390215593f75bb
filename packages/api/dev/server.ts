import { networkInterfaces } from 'node:os';
import type { MailMessage } from '../src/context.js';
import { stopOnSignal } from '../src/startServer.js';
import { DEMO_ACCOUNTS } from './demo/accounts.js';
import { MemoryMailer } from './memoryServices.js';
import { createDevDatabaseIfMissing, DEV_DATABASE_URL } from './postgres.js';
import { startDevServer } from './startDevServer.js';

const DEFAULT_PORT = 4000;

/** Prints each subject. That of a sign-in mail holds the code. */
class PrintingMailer extends MemoryMailer {
    override async send(message: MailMessage): Promise<void> {
        await super.send(message);
        console.log(`Mail to ${message.to}: ${message.subject}`);
    }
}

/** The address by which a phone on the same network reaches this computer. */
function getLanAddress(): string {
    const addresses = Object.values(networkInterfaces()).flat();
    return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost';
}

try {
    await createDevDatabaseIfMissing();
} catch (error) {
    // A refused connection to localhost is an AggregateError, which has a code and no message.
    const reason = error instanceof Error && (error.message || ('code' in error && error.code));
    console.error(`Cannot use PostgreSQL (${reason}).`);
    console.error('Start it, or set DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/whistlebook_dev');
    process.exit(1);
}

console.log('Starting the Whistlebook server. The first start adds demo data, which takes a few seconds.');
const serverPromise = startDevServer({
    databaseUrl: DEV_DATABASE_URL,
    host: process.env.HOST,
    port: Number(process.env.PORT ?? DEFAULT_PORT),
    publicHost: getLanAddress(),
    mailer: new PrintingMailer(),
    includeDemoData: true,
});
// A signal during start-up waits for it, so that the demo data is never left half written.
stopOnSignal(async () => (await serverPromise).stop(), console.error);

const server = await serverPromise;
console.log(`Whistlebook server: http://localhost:${server.port} (on your network: ${server.url})`);
console.log(`Demo accounts: ${DEMO_ACCOUNTS.map(({ email, label }) => `${email} (${label})`).join(', ')}`);
console.log('Sign-in codes are printed here.');
