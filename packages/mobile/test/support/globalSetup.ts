import { startDevServer } from '../../dev/screenshots/devServer';

export default async function startServer() {
    // Without this, times would carry a zone name on some machines and not on others.
    process.env.TZ = process.env.TEST_TIME_ZONE ?? 'America/Los_Angeles';
    globalThis.devServer = await startDevServer({ withDemoData: false });
    process.env.TEST_API_URL = globalThis.devServer.url;
    // Jest starts its workers with these arguments.
    process.execArgv.push(`--require=${require.resolve('./workerExit.js')}`);
}
