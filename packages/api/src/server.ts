import { createServer as createHttpServer } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import { createApp } from './app.js';
import { createDatabase, createPool } from './config/database.js';
import { createLogger } from './config/logger.js';
import { parseServerSettings, readSettingsOrExit } from './config/settings.js';
import type { AppContext } from './context.js';
import { findPendingMigrations } from './db/pendingMigrations.js';
import { createHttpsPolicy } from './middleware/transport.js';
import { createSmtpMailer } from './services/mail/smtpMailer.js';
import { createGorushPushService } from './services/notifications/gorushPushService.js';
import { startServer, stopOnSignal } from './startServer.js';
import { systemClock } from './utils/time.js';

const settings = readSettingsOrExit(parseServerSettings);
const logger = createLogger();

// Node's default handler would print the error's message and fields, which can hold personal data.
process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
});

const context: AppContext = {
    db: createDatabase(createPool(settings.DATABASE_URL, logger)),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pushService: settings.PUSH_GATEWAY_URL ? createGorushPushService(settings.PUSH_GATEWAY_URL, logger) : null,
    authSecret: settings.AUTH_SECRET,
    publicUrl: settings.PUBLIC_URL,
};

const pendingMigrations = await findPendingMigrations(context.db).catch((error: unknown) => {
    logger.warn({ err: error }, 'Cannot query the database at DATABASE_URL; requests get 503 until it answers');
    return [];
});
if (pendingMigrations.length > 0) {
    logger.fatal({ pending_migrations: pendingMigrations }, 'The database is not up to date; run `npm run migrate`');
    process.exit(1);
}

const transportPolicy = createHttpsPolicy(settings.TRUST_PROXY);
const app = createApp(context, transportPolicy);
const tls = settings.TLS_CERT_FILE && { cert: settings.TLS_CERT_FILE, key: settings.TLS_KEY_FILE };
const server = await startServer({
    context,
    databaseUrl: settings.DATABASE_URL,
    httpServer: tls ? createHttpsServer(tls, app) : createHttpServer(app),
    transportPolicy,
    host: settings.HOST,
    port: settings.PORT,
});

stopOnSignal(server.stop, (error) => logger.error({ err: error }, 'Shutdown did not complete'));
logger.info({ port: server.port }, 'Listening');
