import { createServer, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback, LOOPBACK } from './loopback.js';

type Responder = (response: ServerResponse) => void;

export function createGatewayResponder(counts: number, logs: object[]): Responder {
    return (response) =>
        response.setHeader('Content-Type', 'application/json').end(JSON.stringify({ success: 'ok', counts, logs }));
}

export const respondWithSuccess = createGatewayResponder(1, []);

/** Answers in the HTTP format of Gorush. */
export class GatewayMock {
    readonly requests = [];
    respond = respondWithSuccess;
    url = '';
    private readonly server = createServer(async (request, response) => {
        this.requests.push({ method: request.method, path: request.url, body: await json(request) });
        this.respond(response);
    });

    async start() {
        this.url = `http://${LOOPBACK}:${await listenOnLoopback(this.server)}`;
        return this;
    }

    stop() {
        this.server.close();
        this.server.closeAllConnections();
    }

    getNotifications(token: string) {
        return this.requests.flatMap(({ body }) => body.notifications).filter(({ tokens }) => tokens.includes(token));
    }
}
