import type { Page } from 'playwright-core';
import type { ApiClient } from '../apiClient';
import type { DevServer } from './devServer';

export const ACCOUNTS = { assigner: 'alex@example.com', official: 'dana@example.com', both: 'sam@example.com' } as const;

export interface SceneContext {
    server: DevServer;
    /** Signed in as the scene's account. */
    api: ApiClient;
    /** The account's first organization by name, descending, which for the demo accounts is Valley Youth Soccer. */
    orgId: string;
}

/** One screen in one state. Scenes share a demo database, so a scene that stores something uses its own account. */
export interface Scene {
    name: string;
    /** An e-mail address, or a function that prepares a new account and returns its address. Unset means signed out. */
    account?: string | ((server: DevServer) => Promise<string>);
    path: string | ((context: SceneContext) => Promise<string>);
    /** Runs before the app loads, to intercept requests or set storage. */
    setUp?: (page: Page, context: SceneContext) => Promise<unknown>;
    /** Runs after the app has loaded, to open a sheet or fill a form. */
    interact?: (page: Page, context: SceneContext) => Promise<unknown>;
    /** Also captured at 320 × 568. */
    isMain?: boolean;
    /** Set on the second run of a main scene. An open sheet would not follow a resized viewport. */
    isSmall?: boolean;
}

function matchApiPath({ server }: SceneContext, path: string): (url: URL) => boolean {
    return (url) => url.origin === server.url && url.pathname === path;
}

/** A `setUp` step: requests to the API path never get an answer. */
export function stallRequests(path: string): NonNullable<Scene['setUp']> {
    return (page, context) => page.route(matchApiPath(context, path), () => undefined);
}

/** A `setUp` or `interact` step: requests to the API path fail with status 500. */
export function failRequests(path: string): NonNullable<Scene['setUp']> {
    const json = { code: 'internal_error', message: 'Something went wrong on our side. Please try again.' };
    const headers = { 'access-control-allow-origin': '*' };
    return (page, context) => page.route(matchApiPath(context, path), (route) => route.fulfill({ status: 500, json, headers }));
}

/** An `interact` step. */
export async function goOffline(page: Page): Promise<void> {
    await page.context().setOffline(true);
    await page
        .getByText(/^Offline — /)
        .filter({ visible: true })
        .first()
        .waitFor();
}

/** Taps the topmost control with this accessible name. */
export async function tapControl(
    page: Page,
    name: string | RegExp,
    role: 'button' | 'tab' | 'radio' | 'checkbox' = 'button'
): Promise<void> {
    await page.getByRole(role, { name }).last().click();
}

/** The loading, error and offline scenes of a screen that reads the API path `apiPath`. */
export function createStateScenes(scene: Scene, apiPath: string): Scene[] {
    const base = { ...scene, isMain: false, interact: undefined };
    return [
        { ...base, name: `${scene.name}-loading`, setUp: stallRequests(apiPath) },
        { ...base, name: `${scene.name}-error`, setUp: failRequests(apiPath) },
        { ...base, name: `${scene.name}-offline`, interact: goOffline },
    ];
}
