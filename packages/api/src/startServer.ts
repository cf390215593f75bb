import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { startJobRunner } from './jobs/runner.js';
import { type BackgroundService, withTimeout } from './utils/async.js';
import { type EventServerOptions, startEventServer } from './websocket/eventServer.js';

// Longer than the 60 s for which common proxies reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;
// Shorter than the 30 s after which common process managers send SIGKILL.
const SHUTDOWN_TIMEOUT_MS = 25_000;

interface ServerOptions extends EventServerOptions {
    /** Undefined for all interfaces. */
    host: string | undefined;
    port: number;
}

export interface RunningServer extends BackgroundService {
    port: number;
}

/** Stops accepting connections and waits for the requests in progress. */
async function drainHttpServer(httpServer: Server): Promise<void> {
    // close() ends only the keep-alive connections that are idle at the time of the call.
    const timer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
    await once(httpServer.close(), 'close');
    clearInterval(timer);
}

/** Starts HTTP, the event socket and the job runner. stop() ends them and closes `context.db`. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
    const { context, databaseUrl, httpServer, host, port } = options;
    httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
    await once(httpServer.listen(port, host), 'listening');
    const eventServer = startEventServer(options);
    const jobRunner = startJobRunner(context, databaseUrl);

    return {
        // address() returns a string only for a pipe.
        port: (httpServer.address() as AddressInfo).port,
        stop: async () => {
            context.logger.info('Stopping');
            await Promise.all([drainHttpServer(httpServer), eventServer.stop(), jobRunner.stop()]);
            await context.db.destroy();
        },
    };
}

/** Calls `stop` on the first SIGTERM or SIGINT, then ends the process: with status 1 if it failed or timed out. */
export function stopOnSignal(stop: () => Promise<void>, onError: (error: unknown) => void): void {
    const signalReceived = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
    signalReceived
        .then(() => withTimeout(stop(), SHUTDOWN_TIMEOUT_MS))
        .then(() => process.exit(0))
        .catch((error: unknown) => {
            onError(error);
            process.exit(1);
        });
}
