import { createServer } from 'node:http';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createApp } from '../../src/app.js';
import { MAX_AUTH_REQUESTS_PER_HOUR } from '../../src/middleware/authRateLimit.js';
import { createHttpsPolicy, type ProxyTrust, trustNoProxy } from '../../src/middleware/transport.js';
import { listenOnLoopback } from '../support/loopback.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const trustOneHop: ProxyTrust = (_address, hopIndex) => hopIndex === 0;

/** Returns a client whose requests claim to have reached a proxy by `protocol`. */
async function startBehindProxy(isTrustedProxy: ProxyTrust, protocol = 'https') {
    const httpServer = createServer(createApp(server.context, createHttpsPolicy(isTrustedProxy)));
    await listenOnLoopback(httpServer);
    onTestFinished(() => void httpServer.close());
    return supertest.agent(httpServer).set('X-Forwarded-Proto', protocol);
}

describe('X-Forwarded-Proto', () => {
    it('is ignored from a peer that is not a trusted proxy', async () => {
        const client = await startBehindProxy(trustNoProxy);
        expect((await client.get('/health').expect(403)).body.code).toBe('https_required');
    });

    it.each(['http', 'http, https'])('refuses the request when it is "%s"', async (protocol) => {
        const client = await startBehindProxy(trustOneHop, protocol);
        expect((await client.get('/health').expect(403)).body.code).toBe('https_required');
    });
});

it('answers 429 to the 1,001st /auth request of one address in an hour, and still serves other addresses', async () => {
    const client = await startBehindProxy(trustOneHop);
    const sendFrom = (address: string) => client.post('/auth/verify').set('X-Forwarded-For', address).send({});
    for (let requestCount = 0; requestCount < MAX_AUTH_REQUESTS_PER_HOUR; requestCount++) await sendFrom('192.0.2.1').expect(400);

    // The client sent the first address; only the last one, which the proxy appended, counts.
    const refusal = await sendFrom('192.0.2.99, 192.0.2.1').expect(429);
    expect(refusal.body.code).toBe('rate_limited');
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
    await sendFrom('192.0.2.2').expect(400);
});

it.each(['/health', '/sync', '/unknown'])('forbids caching of %s', async (path) => {
    const response = await server.createClient().get(path);
    expect(response.headers['cache-control']).toBe('no-store');
});
