import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { type ApiClient, signInToDevServer } from '../apiClient';

const API_DIRECTORY = path.resolve(__dirname, '../../../api');

export interface DevServer {
    url: string;
    /** Signs in without a code, and creates the user if needed. */
    signIn(email: string, displayName?: string): Promise<ApiClient>;
    stop(): Promise<void>;
}

/** Starts the server's dev entry on a throwaway database. */
export async function startDevServer({ withDemoData }: { withDemoData: boolean }): Promise<DevServer> {
    const flags = withDemoData ? ['--demo'] : [];
    const child = spawn(process.execPath, ['--import', 'tsx', 'dev/temporaryServer.ts', ...flags], {
        cwd: API_DIRECTORY,
        stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const failedStart = exited.then(([exitCode]) => new Error(`The dev server exited with code ${exitCode} before it was ready`));
    const outcome = await Promise.race([once(createInterface(child.stdout), 'line'), failedStart]);
    if (outcome instanceof Error) throw outcome;
    const { url }: { url: string } = JSON.parse(outcome[0]);

    return {
        url,
        signIn: (email, displayName) => signInToDevServer(url, email, displayName),
        async stop() {
            child.kill('SIGTERM');
            await exited;
        },
    };
}
