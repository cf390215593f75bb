import type { Page } from 'playwright-core';
import type {
    LeagueTemplateList,
    Membership,
    MembershipPage,
    OfficiatingRole,
    Organization,
} from '../../../src/state/api/endpoints.generated';
import type { DevServer } from '../devServer';
import { ACCOUNTS, createStateScenes, type Scene, type SceneContext, tapControl } from '../scene';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
const LONG_ROLE_NAME = 'Reserve assistant referee and substitution zone coordinator';
const LONG_LEAGUE_NAME = 'Northern California Regional Under-16 Premier Championship';

async function createOrganization(server: DevServer, email: string, name: string): Promise<Pick<SceneContext, 'api' | 'orgId'>> {
    const api = await server.signIn(email, 'Robin Hale');
    const { id } = await api.send<Organization>('POST', '/organizations', {
        name,
        currency: 'USD',
        timezone: 'America/Los_Angeles',
    });
    return { api, orgId: id };
}

async function createNewAssigner(server: DevServer): Promise<string> {
    const email = `${crypto.randomUUID()}@example.com`;
    await createOrganization(server, email, 'Harbor Little League');
    return email;
}

async function createAssignerWithLongNames(server: DevServer): Promise<string> {
    const email = `${crypto.randomUUID()}@example.com`;
    const { api, orgId } = await createOrganization(server, email, LONG_LEAGUE_NAME);
    const role = await api.send<OfficiatingRole>('POST', '/officiating-roles', {
        org_id: orgId,
        name: LONG_ROLE_NAME,
        base_rate_cents: 125_000,
    });
    await api.send('POST', '/league-templates', {
        org_id: orgId,
        name: LONG_LEAGUE_NAME,
        duration_min: 90,
        crew_role_ids: [role.id],
    });
    const invitee = { email: 'maximiliana.wolfeschlegelsteinhausen@example.com', name: LONG_NAME, role: 'official' };
    const { id } = await api.send<Membership>('POST', '/memberships', { org_id: orgId, ...invitee });
    await api.send('PATCH', `/memberships/${id}`, { qualified_role_ids: [role.id], qualified_leagues: [LONG_LEAGUE_NAME] });
    return email;
}

/** The path of the first member that matches the query string `filter`. */
function createMemberPath(filter: string): Scene['path'] {
    return async ({ api, orgId }) => {
        const { items } = await api.send<MembershipPage>('GET', `/memberships?org_id=${orgId}&${filter}`);
        return `/member/${items[0]?.id}`;
    };
}

async function getTemplatePath({ api, orgId }: SceneContext): Promise<string> {
    const { items } = await api.send<LeagueTemplateList>('GET', `/league-templates?org_id=${orgId}`);
    return `/template/${items.at(-1)?.id}`;
}

async function enterRate(page: Page, digits: string): Promise<void> {
    await tapControl(page, 'Add Referee');
    await page.getByLabel('Base rate').fill(digits);
    await tapControl(page, 'Save');
}

async function saveFirstRate(page: Page): Promise<void> {
    await enterRate(page, '4500');
    await page.getByRole('button', { name: 'Continue' }).waitFor();
}

async function selectAllOfficials(page: Page): Promise<void> {
    await tapControl(page, /^Select all/, 'checkbox');
    await tapControl(page, /^Continue/);
}

async function revokeLastAssigner(page: Page): Promise<void> {
    await tapControl(page, 'Revoke access');
    await tapControl(page, /^Revoke$/);
    await page.getByText('Another assigner is needed').waitFor();
}

async function sendInvalidInvite(page: Page): Promise<void> {
    await page.getByLabel('E-mail').fill('dana@');
    await tapControl(page, 'Send invite');
}

const account = ACCOUNTS.assigner;
const officials: Scene = { name: 'officials', account, path: '/officials', isMain: true };
const member: Scene = { name: 'member', account, path: createMemberPath('search=dana'), isMain: true };
const rates: Scene = { name: 'rates', account, path: '/rates', isMain: true };
const qualifications: Scene = { name: 'qualifications', account, path: '/qualifications' };

export const scenes: Scene[] = [
    officials,
    ...createStateScenes(officials, '/memberships'),
    { name: 'officials-empty', account: createNewAssigner, path: '/officials' },
    { name: 'officials-invites', account, path: '/officials', interact: (page) => tapControl(page, /^Open invites/) },
    { name: 'officials-none-inactive', account, path: '/officials', interact: (page) => tapControl(page, /^Inactive/) },
    { name: 'officials-long-names', account: createAssignerWithLongNames, path: '/officials', isMain: true },
    { name: 'invite-member', account, path: '/invite-member', isMain: true },
    { name: 'invite-member-invalid', account, path: '/invite-member', interact: sendInvalidInvite },
    member,
    { name: 'member-invited', account, path: createMemberPath('status=invited') },
    { name: 'member-declined', account, path: createMemberPath('status=declined') },
    { name: 'member-missing', account, path: `/member/${crypto.randomUUID()}` },
    { name: 'member-long-names', account: createAssignerWithLongNames, path: createMemberPath('status=invited'), isMain: true },
    {
        name: 'member-last-assigner',
        account: createNewAssigner,
        path: createMemberPath('role=assigner'),
        interact: revokeLastAssigner,
    },
    { name: 'member-revoke', account, path: member.path, interact: (page) => tapControl(page, 'Revoke access') },
    { name: 'member-roles', account, path: member.path, interact: (page) => tapControl(page, /^Roles/) },
    { name: 'member-leagues', account, path: member.path, interact: (page) => tapControl(page, /^Leagues/) },
    { name: 'member-daily-limit', account, path: member.path, interact: (page) => tapControl(page, /^Daily limit/) },
    { ...qualifications, interact: (page) => tapControl(page, /^Dana Ortiz/, 'checkbox') },
    { ...qualifications, name: 'qualifications-values', interact: selectAllOfficials },
    { ...qualifications, name: 'qualifications-empty', account: createNewAssigner },
    rates,
    ...createStateScenes(rates, '/league-templates'),
    { name: 'rates-empty', account: createNewAssigner, path: '/rates', isMain: true },
    { name: 'rates-first-role', account: createNewAssigner, path: '/rates', interact: saveFirstRate },
    { name: 'rates-did-you-mean', account: createNewAssigner, path: '/rates', interact: (page) => enterRate(page, '45') },
    { name: 'rates-edit-role', account, path: '/rates', interact: (page) => tapControl(page, /^Referee/) },
    { name: 'rates-long-names', account: createAssignerWithLongNames, path: '/rates', isMain: true },
    { name: 'template-new', account, path: '/template/new' },
    { name: 'template-edit', account, path: getTemplatePath, isMain: true },
];
