import { createServer } from 'node:http';
import cors from 'cors';
import express from 'express';
import { pino } from 'pino';
import { build as createPrettyStream } from 'pino-pretty';
import { createApp } from '../src/app.js';
import { createDatabase, createPool } from '../src/config/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { type RunningServer, startServer } from '../src/startServer.js';
import { systemClock } from '../src/utils/time.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { createDevRouter, type DevContext } from './devRoutes.js';
import { type MemoryMailer, MemoryPushService } from './memoryServices.js';
import { plainHttpPolicy } from './plainHttp.js';

const DEV_AUTH_SECRET = 'development-secret-that-protects-nothing';
const PREFLIGHT_MAX_AGE_SECONDS = 600;

interface DevServerOptions {
    databaseUrl: string;
    host: string | undefined;
    port: number;
    /** The host name in links, which must be reachable from the app. */
    publicHost: string;
    mailer: MemoryMailer;
    includeDemoData: boolean;
}

interface DevServer extends RunningServer {
    url: string;
}

/** Migrates the database and runs the real routes, socket and jobs with in-memory mail and push. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
    const { databaseUrl, host, port, publicHost, mailer } = options;
    await migrateDatabase(databaseUrl);

    const logStream = createPrettyStream({ ignore: 'pid,hostname', destination: process.stderr.fd, sync: true });
    const logger = pino({ level: 'warn' }, logStream);
    const context: DevContext = {
        db: createDatabase(createPool(databaseUrl, logger)),
        clock: systemClock,
        logger,
        mailer,
        pushService: new MemoryPushService(),
        authSecret: DEV_AUTH_SECRET,
        publicUrl: `http://${publicHost}`,
    };
    if (options.includeDemoData) await seedDemoData(context);

    const app = express()
        .set('etag', false)
        .use(cors({ exposedHeaders: ['ETag', 'Retry-After', 'Content-Disposition'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }))
        .use('/dev', createDevRouter(context))
        .use(createApp(context, plainHttpPolicy));
    const httpServer = createServer(app);
    const server = await startServer({ context, databaseUrl, httpServer, transportPolicy: plainHttpPolicy, host, port });
    // With port 0, the port is known only now.
    context.publicUrl = `http://${publicHost}:${server.port}`;
    return { ...server, url: context.publicUrl };
}
