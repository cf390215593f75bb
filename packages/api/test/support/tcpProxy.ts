import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';
import { listenOnLoopback } from './loopback.js';

/** Forwards a loopback port to `target`, so that a test can cut the connections without stopping the target. */
export class TcpProxy {
    port = 0;
    private isConnected = true;
    private readonly sockets = new Set<Socket>();
    private readonly server = createServer({ noDelay: true }, (client) => this.forwardConnection(client));

    constructor(private readonly target: NetConnectOpts) {}

    async start() {
        this.port = await listenOnLoopback(this.server);
        return this;
    }

    stop() {
        this.disconnect();
        this.server.close();
    }

    /** Drops the open connections, and each new one until reconnect(). */
    disconnect() {
        this.isConnected = false;
        for (const socket of this.sockets) socket.destroy();
    }

    reconnect() {
        this.isConnected = true;
    }

    private forwardConnection(client: Socket) {
        if (!this.isConnected) return client.resetAndDestroy();
        const upstream = connect({ ...this.target, noDelay: true });
        this.pipeSocket(client, upstream);
        this.pipeSocket(upstream, client);
    }

    private pipeSocket(source: Socket, destination: Socket) {
        this.sockets.add(source);
        source.on('error', () => destination.destroy());
        source.on('close', () => this.sockets.delete(source));
        source.pipe(destination);
    }
}
