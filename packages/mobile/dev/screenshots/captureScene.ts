import path from 'node:path';
import type { Browser, Page } from 'playwright-core';
import type { GetSyncApiResponse } from '../../src/state/api/endpoints.generated';
import { STORAGE_KEYS } from '../services/storageKeys';
import type { DevServer } from './devServer';
import { ACCOUNTS, type Scene, type SceneContext } from './scene';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
const ANIMATION_DELAY_MS = 700;
const LOAD_TIMEOUT_MS = 300_000;
// Chromium logs these for requests that a scene refuses on purpose.
const NETWORK_ERROR_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export interface CaptureSettings {
    browser: Browser;
    server: DevServer;
    appUrl: string;
    outputDirectory: string;
}

async function createSceneContext(server: DevServer, { account = ACCOUNTS.assigner }: Scene): Promise<SceneContext> {
    const api = await server.signIn(typeof account === 'string' ? account : await account(server));
    const { organizations } = await api.send<GetSyncApiResponse>('GET', '/sync');
    const [organization] = organizations.toSorted((first, second) => second.name.localeCompare(first.name));
    return { server, api, orgId: organization?.id ?? '' };
}

/** Waits for requests and animations, except in scenes that stall a request. */
async function waitUntilSettled(page: Page, scene: Scene): Promise<void> {
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    if (scene.name.endsWith('-loading')) return;
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
}

async function saveScreenshots(page: Page, scene: Scene, outputDirectory: string): Promise<void> {
    async function saveVariant(variant: string): Promise<void> {
        await page.screenshot({ path: path.join(outputDirectory, `${scene.name}.${variant}.png`) });
    }
    if (scene.isSmall) return saveVariant('small');
    await saveVariant('light');
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(ANIMATION_DELAY_MS);
    await saveVariant('dark');
}

/** Saves the scene's screenshots, and returns the errors that occurred in the browser. */
export async function captureScene(scene: Scene, { browser, server, appUrl, outputDirectory }: CaptureSettings): Promise<string[]> {
    const context = await createSceneContext(server, scene);
    const localStorage: { name: string; value: string }[] = [{ name: STORAGE_KEYS.apiUrl, value: server.url }];
    if (scene.account) localStorage.push({ name: STORAGE_KEYS.session, value: JSON.stringify(context.api.session) });
    const page = await browser.newPage({
        viewport: scene.isSmall ? SMALL_VIEWPORT : PHONE_VIEWPORT,
        locale: 'en-US',
        timezoneId: 'America/Los_Angeles',
        storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    });

    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text())) errors.push(message.text());
    });

    try {
        // With --app-url, Metro would reload the page whenever a source file is saved.
        await page.routeWebSocket(
            (url) => url.host === new URL(appUrl).host,
            () => undefined
        );
        await scene.setUp?.(page, context);
        await page.goto(appUrl + (typeof scene.path === 'string' ? scene.path : await scene.path(context)), {
            timeout: LOAD_TIMEOUT_MS,
        });
        await page.locator('#root [dir="auto"]').first().waitFor({ state: 'attached', timeout: 60_000 });
        await waitUntilSettled(page, scene);
        if (scene.interact) {
            await scene.interact(page, context);
            await waitUntilSettled(page, scene);
        }
        await saveScreenshots(page, scene, outputDirectory);
    } catch (error) {
        errors.push(String(error));
        await page.screenshot({ path: path.join(outputDirectory, `${scene.name}.failed.png`) });
    } finally {
        await page.close();
    }
    return errors;
}
