import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo, Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generate } from 'selfsigned';

export const LOOPBACK = '127.0.0.1';

/** Options for expect.poll and vi.waitFor that suit a loaded machine. */
export const POLLING = { timeout: 50_000, interval: 50 };

export type Certificate = Awaited<ReturnType<typeof createCertificate>>;

/** Returns the port. */
export async function listenOnLoopback(server: Server) {
    await once(server.listen(0, LOOPBACK), 'listening');
    // address() returns a string only for a pipe.
    return (server.address() as AddressInfo).port;
}

/** A self-signed certificate for the loopback address, as text and as files. */
export async function createCertificate() {
    const { cert, private: key } = await generate([{ name: 'commonName', value: 'Whistlebook test' }], {
        keyType: 'ec',
        algorithm: 'sha256',
        extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: LOOPBACK }] }],
    });
    const directory = await mkdtemp(join(tmpdir(), 'whistlebook-tls-'));
    const certFile = join(directory, 'cert.pem');
    const keyFile = join(directory, 'key.pem');
    await writeFile(certFile, cert);
    await writeFile(keyFile, key);
    return { cert, key, certFile, keyFile, remove: () => rm(directory, { recursive: true }) };
}
