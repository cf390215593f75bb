import type { Server } from 'node:http';
import { type RawData, type VerifyClientCallbackAsync, WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { ApiError } from '../errors.js';
import type { TransportPolicy } from '../middleware/transport.js';
import { authenticateToken } from '../services/session.service.js';
import { type BackgroundService, startLoop } from '../utils/async.js';
import { CLOSE_CODES } from './closeCodes.js';
import { startChannelListener } from './listener.js';
import { Subscriptions } from './subscriptions.js';

const MAX_MESSAGE_BYTES = 4096;
const DEFAULT_TIMING = { authenticationTimeoutMs: 10_000, heartbeatIntervalMs: 30_000 };

const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), token: z.string() });

export interface EventServerOptions {
    context: AppContext;
    databaseUrl: string;
    httpServer: Server;
    transportPolicy: TransportPolicy;
    timing?: typeof DEFAULT_TIMING;
}

function parseToken(data: RawData): string | undefined {
    try {
        return authenticateMessageSchema.parse(JSON.parse(data.toString())).token;
    } catch {
        return undefined;
    }
}

async function authenticateSocket(
    context: AppContext,
    subscriptions: Subscriptions,
    socket: WebSocket,
    data: RawData
): Promise<void> {
    const token = parseToken(data);
    if (token === undefined) return socket.close(CLOSE_CODES.invalidMessage, 'Expected {type: "authenticate", token}');
    try {
        const session = await authenticateToken(context, token);
        if (socket.readyState !== WebSocket.OPEN) return;
        subscriptions.addSocket(socket, session);
        socket.send(JSON.stringify({ type: 'ready' }));
    } catch (error) {
        if (error instanceof ApiError) return socket.close(CLOSE_CODES.unauthenticated, 'Invalid token');
        context.logger.warn({ err: error }, 'Socket authentication failed');
        socket.close(CLOSE_CODES.tryAgainLater);
    }
}

/** Returns a function that pings every socket, and terminates those that did not answer the previous ping. */
function createHeartbeat(server: WebSocketServer): () => void {
    const unansweredSockets = new WeakSet<WebSocket>();
    server.on('connection', (socket) => socket.on('pong', () => unansweredSockets.delete(socket)));
    return () => {
        for (const socket of server.clients) {
            if (unansweredSockets.has(socket)) socket.terminate();
            else socket.ping();
            unansweredSockets.add(socket);
        }
    };
}

/** Serves the /events socket on `httpServer`. */
export function startEventServer(options: EventServerOptions): BackgroundService {
    const { context, databaseUrl, httpServer, transportPolicy, timing = DEFAULT_TIMING } = options;
    const verifyClient: VerifyClientCallbackAsync = ({ req }, respond) => respond(transportPolicy.isAllowed(req), 403);
    const server = new WebSocketServer({ noServer: true, path: '/events', maxPayload: MAX_MESSAGE_BYTES, verifyClient });
    const subscriptions = new Subscriptions(context);
    const sendHeartbeat = createHeartbeat(server);

    httpServer.on('upgrade', (request, stream, head) => {
        server.handleUpgrade(request, stream, head, (socket) => server.emit('connection', socket));
    });
    server.on('connection', (socket) => {
        const timer = setTimeout(() => socket.close(CLOSE_CODES.authenticationTimeout), timing.authenticationTimeoutMs);
        socket.on('error', (error) => context.logger.info({ err: error }, 'Socket protocol error'));
        socket.once('close', () => clearTimeout(timer));
        socket.once('message', (data) => {
            clearTimeout(timer);
            void authenticateSocket(context, subscriptions, socket, data);
        });
    });

    const listener = startChannelListener(databaseUrl, subscriptions, context.logger);
    const heartbeat = startLoop({
        run: async () => {
            sendHeartbeat();
            await subscriptions.closeEndedSessions();
        },
        delayMs: timing.heartbeatIntervalMs,
        onError: (error) => context.logger.warn({ err: error }, 'Session check failed'),
    });

    return {
        stop: async () => {
            server.close();
            for (const socket of server.clients) socket.close(CLOSE_CODES.goingAway);
            await Promise.all([listener.stop(), heartbeat.stop()]);
        },
    };
}
