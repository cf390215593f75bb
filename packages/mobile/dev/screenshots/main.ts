import { execFileSync } from 'node:child_process';
import { mkdir, readdir } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from 'playwright-core';
import { captureScene, type CaptureSettings } from './captureScene';
import { startDevServer } from './devServer';
import type { Scene } from './scene';
import { serveWebBuild } from './webBuild';

const USAGE = 'Usage: npm run screenshots -- DIRECTORY [--group NAME] [--only PATTERN] [--app-url URL]';
const SCENES_DIRECTORY = path.join(__dirname, 'scenes');
const CHROMIUM_FLAGS = ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update'];

async function loadScenes(group: string | undefined, namePattern: RegExp): Promise<Scene[]> {
    const fileNames = group ? [`${group}.ts`] : await readdir(SCENES_DIRECTORY);
    const modules: { scenes: Scene[] }[] = await Promise.all(fileNames.map((name) => import(path.join(SCENES_DIRECTORY, name))));
    return modules
        .flatMap(({ scenes }) => scenes)
        .filter(({ name }) => namePattern.test(name))
        .flatMap((scene) => (scene.isMain ? [scene, { ...scene, isSmall: true }] : [scene]));
}

function findChromium(): string {
    return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

/** Takes scenes from `queue` until it is empty. Several calls can share one queue. */
async function captureQueuedScenes(queue: Scene[], settings: CaptureSettings): Promise<void> {
    for (let scene = queue.shift(); scene; scene = queue.shift()) {
        const errors = await captureScene(scene, settings);
        console.log(errors.length === 0 ? `ok      ${scene.name}` : `FAILED  ${scene.name}\n${errors.join('\n')}`);
        if (errors.length > 0) process.exitCode = 1;
    }
}

async function captureScreenshots(): Promise<void> {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { group: { type: 'string' }, only: { type: 'string', default: '' }, 'app-url': { type: 'string' } },
    });
    const [outputDirectory] = positionals;
    if (!outputDirectory) throw new Error(USAGE);
    await mkdir(outputDirectory, { recursive: true });

    const scenes = await loadScenes(values.group, new RegExp(values.only));
    const appUrl = values['app-url'] ?? (await serveWebBuild());
    const browser = await chromium.launch({ executablePath: findChromium(), args: CHROMIUM_FLAGS });
    const server = await startDevServer({ withDemoData: true });
    try {
        const settings = { browser, server, appUrl, outputDirectory };
        await Promise.all(Array.from({ length: availableParallelism() }, () => captureQueuedScenes(scenes, settings)));
    } finally {
        await Promise.all([browser.close(), server.stop()]);
    }
}

captureScreenshots().catch((error: unknown) => {
    console.error(error);
    process.exit(1);
});
