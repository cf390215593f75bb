import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { vi } from 'vitest';
import { LOOPBACK, POLLING } from './loopback.js';

/** A child process that runs a TypeScript entry point, with its output recorded. */
export class EntryProcess {
    output = '';
    readonly exitCode: Promise<number | null>;
    private readonly child: ChildProcess;

    constructor(nodeArguments: string[], environment: NodeJS.ProcessEnv) {
        this.child = spawn(process.execPath, ['--import', 'tsx', ...nodeArguments], { env: { ...process.env, ...environment } });
        for (const stream of [this.child.stdout, this.child.stderr]) {
            stream?.setEncoding('utf8').on('data', (text) => (this.output += text));
        }
        this.exitCode = once(this.child, 'close').then(([code]) => code);
    }

    get isRunning() {
        return this.child.exitCode === null && this.child.signalCode === null;
    }

    /** Returns the exit code. */
    sendSignal(signal: NodeJS.Signals) {
        this.child.kill(signal);
        return this.exitCode;
    }

    /** Returns the match. */
    waitForOutput(pattern: RegExp, timeout = POLLING.timeout) {
        return vi.waitFor(
            () => {
                const match = pattern.exec(this.output);
                if (!match) throw new Error(`Output does not match ${pattern}:\n${this.output}`);
                return match;
            },
            { ...POLLING, timeout }
        );
    }
}

/** The production entry on a free loopback port. `ca` is the certificate that clients trust. */
export class ProductionProcess extends EntryProcess {
    url = '';

    constructor(
        private readonly settings: NodeJS.ProcessEnv,
        private readonly ca: string
    ) {
        super(['src/server.ts'], { ...settings, HOST: LOOPBACK, PORT: '0' });
    }

    async waitUntilListening() {
        const [, port] = await this.waitForOutput(/"port":(\d+),"msg":"Listening"/);
        this.url = `${this.settings.TLS_CERT_FILE ? 'https' : 'http'}://${LOOPBACK}:${port}`;
        return this;
    }

    createClient(user?: { token: string }) {
        const client = supertest.agent(this.url).ca(this.ca);
        return user ? client.auth(user.token, { type: 'bearer' }) : client;
    }
}
