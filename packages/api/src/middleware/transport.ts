import type { IncomingMessage } from 'node:http';
import { TLSSocket } from 'node:tls';
import type { RequestHandler } from 'express';
import { ApiError } from '../errors.js';

/** Whether the peer at `address`, `hopIndex` hops from the server, may set the X-Forwarded headers. */
export type ProxyTrust = (address: string, hopIndex: number) => boolean;

/** Which connections the server accepts. It applies to HTTP requests and to socket upgrades. */
export interface TransportPolicy {
    isTrustedProxy: ProxyTrust;
    isAllowed(request: IncomingMessage): boolean;
}

export const trustNoProxy: ProxyTrust = () => false;

export function createHttpsPolicy(isTrustedProxy: ProxyTrust): TransportPolicy {
    return {
        isTrustedProxy,
        isAllowed: ({ socket, headers }) => {
            const forwardedProtocol = headers['x-forwarded-proto'];
            if (forwardedProtocol === undefined || !isTrustedProxy(socket.remoteAddress ?? '', 0))
                return socket instanceof TLSSocket;
            // Each proxy appends its value; the first is the client's.
            return /^https\s*(,|$)/i.test(String(forwardedProtocol));
        },
    };
}

export function enforceTransportPolicy(policy: TransportPolicy): RequestHandler {
    return (request, _response, next) => {
        if (!policy.isAllowed(request)) throw new ApiError('https_required', 'This server only accepts secure connections.');
        next();
    };
}
