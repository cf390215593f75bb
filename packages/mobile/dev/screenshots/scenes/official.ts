import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import type {
    GameDetail,
    Membership,
    OfficiatingRole,
    Organization,
    OwnAssignment,
    Sync,
} from '../../../src/state/api/endpoints.generated';
import { STORAGE_KEYS } from '../../services/storageKeys';
import type { DevServer } from '../devServer';
import { ACCOUNTS, createStateScenes, goOffline, type Scene, type SceneContext, tapControl } from '../scene';

const HOUR_MS = 3_600_000;
const LONG_NAME = 'Greater Fairview and Northside Interscholastic Soccer League';
const LONG_NAMES_ASSIGNER = 'long-names-assigner@example.com';
const account = ACCOUNTS.official;

type AssignmentTest = (assignment: OwnAssignment, hoursUntilStart: number) => boolean;

/** The path of the account's first assignment that passes `isMatch`. */
function findAssignmentPath(isMatch: AssignmentTest): Scene['path'] {
    return async ({ api }) => {
        const { games, assignments } = await api.send<Sync>('GET', '/sync');
        const startsById = new Map(games.map((game) => [game.id, (Date.parse(game.starts_at) - Date.now()) / HOUR_MS]));
        const matches = assignments.filter((row) => row.is_own && isMatch(row, startsById.get(row.game_id) ?? 0));
        const [first] = matches.toSorted((a, b) => Number(startsById.get(a.game_id)) - Number(startsById.get(b.game_id)));
        return `/assignment/${first?.id}`;
    };
}

interface LongNamesOptions {
    gameHours: number[];
    isWorked?: boolean;
}

/** A new official of a new organization, pending on a game at each of `gameHours` from now. */
function createLongNamesAccount({ gameHours, isWorked }: LongNamesOptions): Scene['account'] {
    return async (server: DevServer) => {
        const email = `${randomUUID()}@example.com`;
        const official = await server.signIn(email, 'Maximiliana Featherstonehaugh-Wolfeschlegelstein de la Torre');
        const assigner = await server.signIn(LONG_NAMES_ASSIGNER);
        const organization = { name: LONG_NAME, currency: 'USD', timezone: 'America/New_York' };
        const { id: org_id } = await assigner.send<Organization>('POST', '/organizations', organization);
        const membership = await assigner.send<Membership>('POST', '/memberships', { org_id, email, role: 'official' });
        await official.send('POST', `/memberships/${membership.id}/accept`);
        const role = await assigner.send<OfficiatingRole>('POST', '/officiating-roles', {
            org_id,
            name: 'Senior Assistant Referee',
            base_rate_cents: 112_500,
        });
        for (const hourCount of gameHours) {
            const game = await assigner.send<GameDetail>('POST', '/games', {
                org_id,
                starts_at: new Date((Math.floor(Date.now() / HOUR_MS) + hourCount) * HOUR_MS).toISOString(),
                duration_min: 90,
                venue_name: 'Dr. Martin Luther King Jr. Memorial Regional Sports Complex',
                venue_address: '14200 Old Northwestern Territorial Highway, Fairview Heights',
                league_event: 'Under-19 Girls Regional Championship Qualifying Tournament',
                slots: [official.session.userId, null].map((user_id) => ({ officiating_role_id: role.id, user_id })),
            });
            if (isWorked)
                await assigner.send('POST', `/games/${game.id}/complete`, { worked_assignment_ids: [game.assignments[0]?.id] });
        }
        return email;
    };
}

/** Raises the rate behind the open screen, then accepts. */
async function acceptAfterRateChange(page: Page, { server, api }: SceneContext): Promise<void> {
    const [role] = (await api.send<Sync>('GET', '/sync')).officiating_roles;
    const assigner = await server.signIn(LONG_NAMES_ASSIGNER);
    await assigner.send('PUT', `/officiating-roles/${role?.id}`, { name: role?.name, base_rate_cents: 120_000 });
    await tapControl(page, /^Accept/);
    await page
        .getByText(/This game has changed/)
        .first()
        .waitFor();
}

const pendingPath = findAssignmentPath(({ can_answer }) => can_answer);
const longNamesAccount = createLongNamesAccount({ gameHours: [50, 200] });
const emptyAccount = createLongNamesAccount({ gameHours: [] });
const availabilityScene: Scene = { name: 'availability', account, path: '/availability', isMain: true };

export const scenes: Scene[] = [
    { name: 'schedule-list', account, path: '/schedule', isMain: true },
    {
        name: 'schedule-calendar',
        account,
        path: '/schedule',
        isMain: true,
        interact: (page) => tapControl(page, 'Calendar', 'tab'),
    },
    { name: 'schedule-filter', account, path: '/schedule', interact: (page) => tapControl(page, /^Organization:/) },
    { name: 'schedule-empty', account: emptyAccount, path: '/schedule' },
    { name: 'schedule-calendar-empty', account: emptyAccount, path: '/schedule/calendar' },
    { name: 'schedule-long-names', account: longNamesAccount, path: '/schedule', isMain: true },
    {
        name: 'schedule-offline',
        account,
        path: '/schedule',
        setUp: (page) => page.addInitScript((key) => localStorage.setItem(key, 'true'), STORAGE_KEYS.isPushRefused),
        interact: goOffline,
    },

    { name: 'assignment-pending', account, path: pendingPath, isMain: true },
    { name: 'assignment-offline', account, path: pendingPath, interact: goOffline },
    {
        name: 'assignment-decline',
        account,
        path: pendingPath,
        isMain: true,
        interact: async (page) => {
            await tapControl(page, 'Decline');
            await tapControl(page, 'Out of town');
        },
    },
    { name: 'assignment-accepted', account, path: findAssignmentPath(({ status }, hours) => status === 'accepted' && hours > 25) },
    { name: 'assignment-imminent', account, path: findAssignmentPath(({ status }, hours) => status === 'accepted' && hours > 0) },
    { name: 'assignment-declined', account, path: findAssignmentPath(({ status }) => status === 'declined') },
    { name: 'assignment-canceled', account, path: findAssignmentPath((row) => row.cancellation_fee_cents > 0) },
    { name: 'assignment-completed', account, path: findAssignmentPath((row) => row.pay_status === 'expected') },
    {
        name: 'assignment-confirm',
        account: createLongNamesAccount({ gameHours: [-30], isWorked: true }),
        path: pendingPath,
        isMain: true,
    },
    { name: 'assignment-changed', account: longNamesAccount, path: pendingPath, interact: acceptAfterRateChange },
    { name: 'assignment-missing', account, path: `/assignment/${randomUUID()}` },

    { name: 'review', account, path: '/review', isMain: true },
    { name: 'review-refused', account: longNamesAccount, path: '/review', interact: acceptAfterRateChange },
    { name: 'review-empty', account: emptyAccount, path: '/review' },

    availabilityScene,
    ...createStateScenes(availabilityScene, '/availability-blocks'),
    { name: 'availability-empty', account: emptyAccount, path: '/availability' },
    {
        name: 'availability-day',
        account,
        path: '/availability',
        interact: async (page) => {
            await tapControl(page, 'Next month');
            await tapControl(page, /some hours blocked/);
        },
    },
    { name: 'availability-remove', account, path: '/availability', interact: (page) => tapControl(page, /^Remove /) },
    { name: 'block-time-hours', account, path: '/block-time' },
    { name: 'block-time-days', account, path: '/block-time', interact: (page) => tapControl(page, 'Days') },
    {
        name: 'block-time-weekly',
        account,
        path: '/block-time',
        isMain: true,
        interact: async (page) => {
            await tapControl(page, 'Weekly');
            await tapControl(page, 'Wednesday', 'checkbox');
        },
    },
];
