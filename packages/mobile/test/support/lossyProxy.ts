import { request } from 'node:http';
import { API_URL } from './league';
import { startMockServer } from './mockServer';

/** Forwards requests to the test server, and drops the response to the first POST whose path ends with `pathSuffix`. */
export function startLossyProxy(pathSuffix: string) {
    let hasDroppedResponse = false;
    return startMockServer((incoming, outgoing) => {
        const { method, url, headers } = incoming;
        const isDropped = method === 'POST' && url.endsWith(pathSuffix) && !hasDroppedResponse;
        hasDroppedResponse ||= isDropped;
        const forwarded = request(API_URL + url, { method, headers }, (response) => {
            if (isDropped) {
                response.resume();
                outgoing.destroy();
            } else {
                response.pipe(outgoing.writeHead(response.statusCode, response.headers));
            }
        });
        forwarded.on('upgrade', (_response, socket) => socket.destroy());
        incoming.pipe(forwarded.on('error', () => outgoing.destroy()));
    });
}
