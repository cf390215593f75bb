import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { sql } from 'kysely';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { MemoryMailer, MemoryPushService } from '../../dev/memoryServices.js';
import { plainHttpPolicy } from '../../dev/plainHttp.js';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../dev/postgres.js';
import { createApp } from '../../src/app.js';
import { createDatabase, createPool } from '../../src/config/database.js';
import type { AppContext } from '../../src/context.js';
import type { NotificationPayload } from '../../src/services/notifications/events.js';

/** The day on which daylight saving starts in Los Angeles, at noon there. */
const DEFAULT_NOW = new Date('2027-03-14T19:00:00Z');

class TestClock {
    private instant = DEFAULT_NOW;

    now() {
        return this.instant;
    }

    setTime(instant: Date | string) {
        this.instant = new Date(instant);
    }

    advanceBy(milliseconds: number) {
        this.instant = new Date(this.instant.getTime() + milliseconds);
    }
}

export class TestServer {
    readonly clock = new TestClock();
    readonly mailer = new MemoryMailer();
    readonly pushService = new MemoryPushService();
    database!: TemporaryDatabase;
    context!: AppContext;
    httpServer!: Server;

    get db() {
        return this.context.db;
    }

    async start() {
        this.database = await createTemporaryDatabase(inject('templateDatabaseName'));
        const logger = pino({ level: 'error' });
        this.context = {
            db: createDatabase(createPool(this.database.url, logger)),
            clock: this.clock,
            logger,
            mailer: this.mailer,
            pushService: this.pushService,
            authSecret: 'test-secret-of-at-least-32-characters',
            publicUrl: 'https://whistlebook.test',
        };
        this.httpServer = createServer(createApp(this.context, plainHttpPolicy)).listen(0, '127.0.0.1');
        await once(this.httpServer, 'listening');
    }

    async stop() {
        this.httpServer.closeAllConnections();
        this.httpServer.close();
        await this.db.destroy();
        await this.database.drop();
    }

    /** An HTTP client, signed in if `token` is given. */
    createClient(token?: string) {
        const client = supertest.agent(this.httpServer);
        return token ? client.auth(token, { type: 'bearer' }) : client;
    }

    /** The notifications that are queued for the user, oldest first. */
    async getQueuedNotifications(userId: string) {
        const { rows } = await sql<{ payload: NotificationPayload }>`
            SELECT payload FROM graphile_worker._private_jobs
            WHERE payload->>'user_id' = ${userId} AND payload->'events' IS NOT NULL ORDER BY id
        `.execute(this.db);
        return rows.map((row) => row.payload);
    }

    async getQueuedEventTypes(userId: string) {
        const notifications = await this.getQueuedNotifications(userId);
        return notifications.flatMap((notification) => notification.events.map((event) => event.type));
    }
}

/** Runs a server on its own database for the calling test file. The clock is reset before each test. */
export function setUpTestServer() {
    const server = new TestServer();
    beforeAll(() => server.start());
    beforeEach(() => server.clock.setTime(DEFAULT_NOW));
    afterAll(() => server.stop());
    return server;
}
