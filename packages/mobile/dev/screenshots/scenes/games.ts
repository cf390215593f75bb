import type { Page } from 'playwright-core';
import type { GameDetail, GamePage, GameSummary, Membership } from '../../../src/state/api/endpoints.generated';
import {
    ACCOUNTS,
    createStateScenes,
    failRequests,
    goOffline,
    type Scene,
    type SceneContext,
    stallRequests,
    tapControl,
} from '../scene';
import { createNewAssigner, createRole, LONG_LEAGUE, LONG_NAME, LONG_VENUE } from '../sceneData';

const HOUR_MS = 3_600_000;

/** Creates two consecutive games with 60-character names. The account itself has accepted the first one, whose id is returned. */
async function createOwnGames(context: SceneContext): Promise<string> {
    const { api, orgId: org_id } = context;
    const { email } = await api.send<{ email: string }>('PATCH', '/me', { display_name: LONG_NAME, notifications_enabled: false });
    const membership = await api.send<Membership>('POST', '/memberships', { org_id, email, role: 'official' });
    if (membership.status === 'invited') await api.send('POST', `/memberships/${membership.id}/accept`);
    const role = await createRole(context);
    const createGame = (hourCount: number): Promise<GameDetail> =>
        api.send('POST', '/games', {
            org_id,
            starts_at: new Date((Math.floor(Date.now() / HOUR_MS) + hourCount) * HOUR_MS).toISOString(),
            duration_min: 60,
            league_event: LONG_LEAGUE,
            home_team: 'Real Sociedad de Fairview Heights',
            away_team: 'Northgate Wanderers Athletic Club',
            venue_name: LONG_VENUE,
            venue_address: '1200 River Rd, Fairview, CA',
            slots: [{ officiating_role_id: role.id, user_id: api.session.userId }, { officiating_role_id: role.id }],
        });
    const game = await createGame(26);
    await createGame(27);
    await api.send('POST', `/assignments/${game.assignments[0]?.id}/accept`);
    return game.id;
}

function createOwnScene(name: string, getPath: (gameId: string) => string, interact?: Scene['interact']): Scene {
    return { name, account: createNewAssigner, path: async (context) => getPath(await createOwnGames(context)), interact };
}

function findGamePath(isMatch: (game: GameSummary) => boolean, suffix = ''): Scene['path'] {
    return async ({ api, orgId }) => {
        const { items } = await api.send<GamePage>('GET', `/games?org_id=${orgId}&limit=200`);
        return `/game/${items.find(isMatch)?.id}${suffix}`;
    };
}

function isFlaggedForDecline(game: GameSummary): boolean {
    return game.is_flagged && game.slot_statuses.includes('declined');
}

async function changeGameElsewhere(page: Page, { api }: SceneContext): Promise<void> {
    await page.getByLabel('Venue', { exact: true }).fill('Harbor Arena');
    const path = `/games/${new URL(page.url()).pathname.split('/')[2]}`;
    const game = await api.send<GameDetail>('GET', path);
    await api.send('PUT', path, { ...game, venue_name: 'Ice Palace', duration_min: 45, slots: game.assignments.slice(0, 1) });
    await page.getByRole('button', { name: 'Review' }).waitFor();
}

const getEditorPath = (gameId: string): string => `/game/${gameId}/edit`;

const dashboard: Scene = { name: 'dashboard', account: ACCOUNTS.assigner, path: '/dashboard', isMain: true };
const games: Scene = { name: 'games', account: ACCOUNTS.assigner, path: '/games', isMain: true };
const game: Scene = { name: 'game', account: ACCOUNTS.assigner, path: findGamePath(isFlaggedForDecline), isMain: true };
const newGame: Scene = { name: 'game-new', account: ACCOUNTS.assigner, path: '/game/new' };
const picker: Scene = { ...game, name: 'picker', isMain: false, interact: (page) => tapControl(page, 'Replace') };
const UNKNOWN_GAME_ID = '00000000-0000-4000-8000-000000000000';

function createVariant(scene: Scene, suffix: string, overrides: Partial<Scene>): Scene {
    return { ...scene, name: `${scene.name}-${suffix}`, isMain: false, ...overrides };
}

export const scenes: Scene[] = [
    dashboard,
    ...createStateScenes(dashboard, '/dashboard'),
    createVariant(dashboard, 'flagged', { interact: (page) => tapControl(page, /^Flagged/) }),
    createVariant(dashboard, 'remind', { interact: (page) => tapControl(page, 'Remind all pending') }),
    createVariant(dashboard, 'checklist', { account: createNewAssigner }),
    createOwnScene('dashboard-long-names', () => '/dashboard'),

    games,
    ...createStateScenes(games, '/games/days'),
    createVariant(games, 'next-day', { interact: (page) => tapControl(page, /3 games · 2 open slots/) }),
    createVariant(games, 'empty', { account: createNewAssigner }),
    createVariant(games, 'league-filter', { interact: (page) => tapControl(page, /^League$/) }),
    createVariant(games, 'open-slots', { interact: (page) => tapControl(page, /^Open slots$/) }),
    createVariant(games, 'no-matches', { interact: (page) => page.getByLabel(/^Search/).fill('zebras') }),

    game,
    createVariant(game, 'loading', { path: `/game/${UNKNOWN_GAME_ID}`, setUp: stallRequests(`/games/${UNKNOWN_GAME_ID}`) }),
    createVariant(game, 'error', { path: `/game/${UNKNOWN_GAME_ID}`, setUp: failRequests(`/games/${UNKNOWN_GAME_ID}`) }),
    createVariant(game, 'offline', { interact: goOffline }),
    createVariant(game, 'cancel', { interact: (page) => tapControl(page, 'Cancel game') }),
    createVariant(game, 'canceled', { path: findGamePath(({ status }) => status === 'canceled') }),
    createVariant(game, 'completed', { path: findGamePath(({ status }) => status === 'completed') }),
    createVariant(game, 'needs-completion', { path: findGamePath(({ needs_completion }) => needs_completion) }),
    createOwnScene('game-long-names', (gameId) => `/game/${gameId}`),

    { ...picker, isMain: true },
    createVariant(picker, 'warning', {
        interact: async (page) => {
            await tapControl(page, 'Replace');
            await tapControl(page, /Declined this game/);
        },
    }),
    createVariant(picker, 'loading', { setUp: stallRequests('/official-candidates') }),
    createVariant(picker, 'error', { setUp: failRequests('/official-candidates') }),
    createOwnScene('picker-long-names', getEditorPath, (page) => tapControl(page, /Unfilled/)),

    newGame,
    createVariant(newGame, 'add-slot', { interact: (page) => tapControl(page, 'Add slot') }),
    createVariant(newGame, 'no-roles', { account: createNewAssigner, interact: (page) => tapControl(page, 'Add slot') }),
    createVariant(newGame, 'duration', { interact: (page) => tapControl(page, /^Duration/) }),
    createVariant(newGame, 'invalid', { interact: (page) => tapControl(page, 'Save game') }),
    createVariant(game, 'edit', { path: findGamePath(isFlaggedForDecline, '/edit'), isMain: true }),
    createVariant(game, 'edit-moved', {
        path: findGamePath(isFlaggedForDecline, '/edit'),
        interact: (page) => page.getByLabel('Venue', { exact: true }).fill('Lincoln High School'),
    }),
    createVariant(game, 'reschedule', { path: findGamePath(({ status }) => status === 'canceled', '/edit') }),
    createOwnScene('game-edit-overlap', getEditorPath, async (page) => {
        await tapControl(page, /^Duration/);
        await tapControl(page, /^90 min/);
    }),
    createOwnScene('game-edit-address-offer', getEditorPath, async (page) => {
        await page.getByLabel('Address').fill('14 Quarry Ln, Fairview, CA');
        await tapControl(page, 'Save and notify');
    }),
    createOwnScene('game-edit-changed', getEditorPath, changeGameElsewhere),
    createOwnScene('game-edit-conflict', getEditorPath, async (page, context) => {
        await changeGameElsewhere(page, context);
        await tapControl(page, 'Review');
    }),
];
