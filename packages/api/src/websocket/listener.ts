import { on } from 'node:events';
import pg from 'pg';
import type { Logger } from 'pino';
import { getConnectionOptions } from '../config/database.js';
import { type BackgroundService, startLoop } from '../utils/async.js';
import { type ChannelMessage, EVENT_CHANNEL } from './channel.js';

const RECONNECT_DELAY_MS = 1000;

export interface ChannelSubscriber {
    handleMessage(message: ChannelMessage): void;
    /** Called on every connection, since messages sent while there was none are lost. */
    handleConnect(): Promise<void>;
}

/** Passes on messages until the connection fails or `signal` aborts. */
async function listenToChannel(databaseUrl: string, subscriber: ChannelSubscriber, signal: AbortSignal): Promise<void> {
    const client = new pg.Client(getConnectionOptions(databaseUrl));
    // The loop below ends on the first 'error' event. A second one would end the process if it had no listener.
    client.on('error', () => undefined);
    try {
        await client.connect();
        const notifications = on(client, 'notification', { signal });
        await client.query(`LISTEN ${EVENT_CHANNEL}`);
        await subscriber.handleConnect();
        for await (const [notification] of notifications) subscriber.handleMessage(JSON.parse(notification.payload));
    } catch (error) {
        if (!signal.aborted) throw error;
    } finally {
        await client.end();
    }
}

export function startChannelListener(databaseUrl: string, subscriber: ChannelSubscriber, logger: Logger): BackgroundService {
    return startLoop({
        run: (signal) => listenToChannel(databaseUrl, subscriber, signal),
        delayMs: RECONNECT_DELAY_MS,
        onError: (error) => logger.warn({ err: error }, 'Event listener disconnected'),
    });
}
