import { createServer } from 'node:http';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { plainHttpPolicy } from '../../dev/plainHttp.js';
import { createSession, SESSION_IDLE_TIMEOUT_MS } from '../../src/services/session.service.js';
import { HOUR_MS } from '../../src/utils/time.js';
import { publishChange } from '../../src/websocket/channel.js';
import { startEventServer } from '../../src/websocket/eventServer.js';
import { openAuthenticatedSocket, openSocket } from '../support/eventSocket.js';
import { createGame, createLeague, type TestLeague } from '../support/factories.js';
import { listenOnLoopback, LOOPBACK, POLLING } from '../support/loopback.js';
import { buildFullCrew } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

async function countListeners() {
    const { rows } = await sql`
        SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %' AND state = 'idle'
    `.execute(server.db);
    return rows.length;
}

/** Returns the base address. No timer fires unless `timing` shortens it. */
async function startSocketServer(timing = {}) {
    await expect.poll(countListeners, POLLING).toBe(0);
    const httpServer = createServer();
    const port = await listenOnLoopback(httpServer);
    const eventServer = startEventServer({
        context: server.context,
        databaseUrl: server.database.url,
        httpServer,
        transportPolicy: plainHttpPolicy,
        timing: { authenticationTimeoutMs: HOUR_MS, heartbeatIntervalMs: HOUR_MS, ...timing },
    });
    onTestFinished(async () => {
        await eventServer.stop();
        httpServer.close();
    });
    await expect.poll(countListeners, POLLING).toBe(1);
    return `http://${LOOPBACK}:${port}`;
}

/** Events arrive in order, so every earlier event has arrived once this marker has. */
async function getMessagesBeforeMarker(userId: string, messages: object[]) {
    await publishChange(server.db, 'marker', [userId]);
    await expect.poll(() => messages.at(-1), POLLING).toEqual({ type: 'changed', org_id: 'marker' });
    return messages.slice(0, -1);
}

describe('a write', () => {
    it.each(['assigner', 'official'])('is announced to the game’s %s', async (role) => {
        const { messages } = await openAuthenticatedSocket(await startSocketServer(), league[role].token);
        await createGame(server, league);
        expect(await getMessagesBeforeMarker(league[role].id, messages)).toEqual([
            { type: 'ready' },
            { type: 'changed', org_id: league.orgId },
        ]);
    });

    it('is not announced to an official who is not on the game', async () => {
        const { messages } = await openAuthenticatedSocket(await startSocketServer(), league.otherOfficial.token);
        await createGame(server, league);
        expect(await getMessagesBeforeMarker(league.otherOfficial.id, messages)).toEqual([{ type: 'ready' }]);
    });
});

describe('an answer', () => {
    it.each(['accept', 'decline'])('is announced to a crew partner on %s', async (answer) => {
        const game = await createGame(server, league, { slots: buildFullCrew(league) });
        const { messages } = await openAuthenticatedSocket(await startSocketServer(), league.otherOfficial.token);
        await league.official.api.post(`/assignments/${game.assignments[0].id}/${answer}`).expect(200);
        expect(await getMessagesBeforeMarker(league.otherOfficial.id, messages)).toEqual([
            { type: 'ready' },
            { type: 'changed', org_id: league.orgId },
        ]);
    });
});

describe('a socket', () => {
    it('is closed with 4401 for an unknown token', async () => {
        const { authenticate, closeCode, messages } = await openSocket(await startSocketServer());
        authenticate('unknown');
        expect(await closeCode).toBe(4401);
        expect(messages).toEqual([]);
    });

    it.each(['not JSON', '{"type":"authenticate"}', 'null'])(
        'is closed with 4400 when the first message is %s',
        async (message) => {
            const { socket, closeCode } = await openSocket(await startSocketServer());
            socket.send(message);
            expect(await closeCode).toBe(4400);
        }
    );

    it('is closed with 1009 for an oversized message', async () => {
        const { authenticate, closeCode } = await openSocket(await startSocketServer());
        authenticate('x'.repeat(5000));
        expect(await closeCode).toBe(1009);
    });

    it('is closed with 4408 when it does not authenticate', async () => {
        const { closeCode } = await openSocket(await startSocketServer({ authenticationTimeoutMs: 10 }));
        expect(await closeCode).toBe(4408);
    });

    it('is closed with 4401 on sign-out', async () => {
        const { closeCode } = await openAuthenticatedSocket(await startSocketServer(), league.official.token);
        await league.official.api.post('/auth/sign-out').expect(204);
        expect(await closeCode).toBe(4401);
    });

    it('stays open when the user signs out on another device', async () => {
        const otherToken = await createSession(server.db, league.official.id, server.clock.now());
        const { messages } = await openAuthenticatedSocket(await startSocketServer(), otherToken);
        await league.official.api.post('/auth/sign-out').expect(204);
        expect(await getMessagesBeforeMarker(league.official.id, messages)).toEqual([{ type: 'ready' }]);
    });

    it('is closed with 4401 once its session has been idle for 90 days', async () => {
        const { closeCode } = await openAuthenticatedSocket(
            await startSocketServer({ heartbeatIntervalMs: 2000 }),
            league.official.token
        );
        server.clock.advanceBy(SESSION_IDLE_TIMEOUT_MS);
        expect(await closeCode).toBe(4401);
    });

    it('is terminated when it does not answer a ping', async () => {
        const { closeCode } = await openSocket(await startSocketServer({ heartbeatIntervalMs: 50 }), { autoPong: false });
        expect(await closeCode).toBe(1006);
    });
});
