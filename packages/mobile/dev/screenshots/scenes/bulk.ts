import type { Page } from 'playwright-core';
import type { GameDetail } from '../../../src/state/api/endpoints.generated';
import type { DevServer } from '../devServer';
import { createStateScenes, failRequests, type Scene, type SceneContext, stallRequests, tapControl } from '../scene';
import { addOfficial, createOrganization, createRole, LONG_NAME, LONG_VENUE } from '../sceneData';

const NEXT_YEAR = new Date().getFullYear() + 1;
const GAME_DATE = `${NEXT_YEAR}-04-17`;

const STORED_GAMES = [
    {
        game_number: '1042',
        hour: 16,
        league_event: 'U14 Girls Premier',
        venue_name: 'Riverside Park',
        playing_field_name: 'Field 1',
    },
    { game_number: '1057', hour: 16, league_event: 'U12 Boys Rec', venue_name: 'Riverside Park', playing_field_name: 'Field 2' },
    { game_number: '1060', hour: 20, league_event: 'U16 Boys Spring Cup', venue_name: LONG_VENUE, playing_field_name: 'Field 1' },
];

const SCHEDULE = [
    'Game ID,Date,Time,League,Venue,Field,Coach',
    `1042,4/17/${NEXT_YEAR},10:30 AM,U14 Girls Premier,Riverside Park,Field 1,Kim`,
    `1057,4/17/${NEXT_YEAR},9:00 AM,U12 Boys Rec,Riverside Park,Field 4,Lee`,
    `1061,4/18/${NEXT_YEAR},TBD,U12 Boys Rec,Riverside Park,Field 2,Lee`,
    `1062,4/31/${NEXT_YEAR},9:00 AM,U12 Boys Rec,Riverside Park,Field 2,Lee`,
    ...[18, 24, 25].map((day) => `20${day},4/${day}/${NEXT_YEAR},1:00 PM,U10 Girls,${LONG_VENUE},Field 1,Kim`),
].join('\n');

const ROSTER = `Ana Peña <pena@example.com>\nLuis Peña <pena@example.com>\nben@example\ngrace@example.com\n${LONG_NAME} <max@example.com>`;

/** An organization with three officials and three games of two open slots each. */
async function createAssigner(server: DevServer): Promise<string> {
    const context = await createOrganization(server);
    const { api, orgId: org_id, email } = context;
    const roles = [await createRole(context, 'Referee'), await createRole(context, 'Linesman')];
    const slots = roles.map((role) => ({ officiating_role_id: role.id }));
    for (const name of ['Dana Ortiz', 'Marcus Bell', LONG_NAME]) await addOfficial(context, name);
    for (const { hour, ...game } of STORED_GAMES) {
        await api.send('POST', '/games', {
            ...game,
            org_id,
            starts_at: `${GAME_DATE}T${hour}:00:00Z`,
            duration_min: 90,
            venue_address: '',
            slots,
        });
    }
    return email;
}

async function pickFile(page: Page, content: string): Promise<void> {
    const fileChooser = page.waitForEvent('filechooser');
    await tapControl(page, 'Choose a file');
    await (await fileChooser).setFiles({ name: 'spring-schedule.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

function createImportScene(name: string, content: string, interact?: Scene['interact']): Scene {
    return {
        name: `import-${name}`,
        account: createAssigner,
        path: '/import-games',
        async interact(page, context) {
            await pickFile(page, content);
            await interact?.(page, context);
        },
    };
}

async function confirmImport(page: Page): Promise<void> {
    await tapControl(page, /^Import \d/);
    await page.getByRole('button', { name: 'See the games' }).waitFor();
}

async function stallImport(page: Page, context: SceneContext): Promise<void> {
    await page.getByRole('button', { name: /^Import \d/ }).waitFor();
    await stallRequests('/game-imports')(page, context);
    await tapControl(page, /^Import \d/);
}

async function pasteRoster(page: Page, text = ROSTER): Promise<void> {
    await page.getByLabel('E-mail addresses').fill(text);
    await tapControl(page, 'Preview invites');
}

async function sendInvites(page: Page): Promise<void> {
    await pasteRoster(page);
    await tapControl(page, /^Invite \d/);
    await page.getByRole('button', { name: 'See your officials' }).waitFor();
}

async function applyStaleProposal(page: Page, { api, orgId }: SceneContext): Promise<void> {
    await page.getByRole('button', { name: /^Offer/ }).waitFor();
    const { items } = await api.send<{ items: GameDetail[] }>('GET', `/games?org_id=${orgId}`);
    await api.send('POST', `/games/${items.at(-1)?.id}/cancel`, {});
    await tapControl(page, /^Offer/);
    await page.getByText('Nothing was sent').waitFor();
}

const manyAddresses = Array.from({ length: 1040 }, (_, index) => `official${index}@example.com`).join('\n');
const roster: Scene = { name: 'roster', account: createAssigner, path: '/import-roster' };
const rainout: Scene = { name: 'rainout', account: createAssigner, path: `/rainout?date=${GAME_DATE}` };
const autoAssign: Scene = { name: 'auto-assign', account: createAssigner, path: `/auto-assign?date=${GAME_DATE}` };

export const scenes: Scene[] = [
    { name: 'import-start', account: createAssigner, path: '/import-games', isMain: true },
    { ...createImportScene('preview', SCHEDULE), isMain: true },
    createImportScene('columns', SCHEDULE, (page) => tapControl(page, /^Columns/)),
    createImportScene('dates', SCHEDULE, (page) => tapControl(page, /^Dates and times/)),
    createImportScene('crew', SCHEDULE, (page) => tapControl(page, /^Crew for new games/)),
    createImportScene('questions', 'Date,Time\n3/4,9:00 AM'),
    createImportScene('missing-columns', 'Fecha,Hora\n2030-04-17,9:00'),
    createImportScene('refused', 'Date,Time'),
    createImportScene('confirmation-loading', SCHEDULE, stallImport),
    createImportScene('result', SCHEDULE, confirmImport),
    { ...createImportScene('loading', SCHEDULE), setUp: stallRequests('/game-imports') },
    { ...createImportScene('error', SCHEDULE), setUp: failRequests('/game-imports') },
    roster,
    { ...roster, name: 'roster-preview', interact: (page) => pasteRoster(page), isMain: true },
    { ...roster, name: 'roster-limit', interact: (page) => pasteRoster(page, manyAddresses) },
    { ...roster, name: 'roster-result', interact: sendInvites },
    { ...rainout, isMain: true },
    { ...rainout, name: 'rainout-confirm', interact: (page) => tapControl(page, /^Cancel \d/) },
    { ...rainout, name: 'rainout-empty', path: '/rainout' },
    ...createStateScenes(rainout, '/games'),
    { ...autoAssign, isMain: true },
    { ...autoAssign, name: 'auto-assign-loads', interact: (page) => tapControl(page, 'By official') },
    { ...autoAssign, name: 'auto-assign-days', interact: (page) => tapControl(page, /^Days:/) },
    { ...autoAssign, name: 'auto-assign-stale', interact: applyStaleProposal },
    { ...autoAssign, name: 'auto-assign-empty', path: '/auto-assign' },
    ...createStateScenes(autoAssign, '/assignment-proposals'),
];
