import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import serveStatic from 'sirv';

const DEV_DIRECTORY = path.resolve(__dirname, '..');

/** Exports the dev entry for the browser, serves it on loopback and returns its address. */
export async function serveWebBuild(): Promise<string> {
    execFileSync('expo', ['export', '--platform', 'web'], { cwd: DEV_DIRECTORY, stdio: 'inherit' });
    const server = createServer(serveStatic(path.join(DEV_DIRECTORY, 'dist'), { single: true, dotfiles: true }));
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    const address = server.address();
    if (typeof address !== 'object' || !address) throw new Error('The static file server has no TCP address');
    return `http://127.0.0.1:${address.port}`;
}
