import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';

const runningServers = new Set<ReturnType<typeof createServer>>();

afterEach(() => {
    runningServers.forEach((server) => server.close().closeAllConnections());
    runningServers.clear();
});

/** Starts a loopback server for responses that the real one cannot be made to give, and returns its address. */
export async function startMockServer(listener: RequestListener) {
    const server = createServer(listener).listen(0, '127.0.0.1');
    runningServers.add(server);
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}`;
}

export function respondWithError(status: number, code: string): RequestListener {
    return (_request, response) => {
        response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify({ code, message: 'Refused.' }));
    };
}
