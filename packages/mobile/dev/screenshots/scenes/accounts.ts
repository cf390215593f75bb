import { randomUUID } from 'node:crypto';
import type { Page } from 'playwright-core';
import type { Membership, Organization, Sync } from '../../../src/state/api/endpoints.generated';
import type { ApiClient } from '../../apiClient';
import { STORAGE_KEYS } from '../../services/storageKeys';
import type { DevServer } from '../devServer';
import { ACCOUNTS, failRequests, goOffline, type Scene, type SceneContext, stallRequests, tapControl } from '../scene';

const LONG_ORGANIZATION_NAME = 'Greater Northwestern Interscholastic Officials’ Association';
const LONG_PERSON_NAME = 'Maximiliana Featherstonehaugh-Wolfeschlegelstein de la Torre';
const NEW_ACCOUNT = 'jordan.new@example.com';

function createEmail(): string {
    return `jordan.${randomUUID().slice(0, 4)}@example.com`;
}

function createOrganization(api: ApiClient, name: string): Promise<Organization> {
    return api.send('POST', '/organizations', { name, currency: 'USD', timezone: 'America/Los_Angeles' });
}

async function createSoleAssigner(server: DevServer): Promise<string> {
    const email = createEmail();
    await createOrganization(await server.signIn(email, 'Jordan Lee'), 'Valley Youth Soccer');
    return email;
}

/** Invites a new address to a new organization. */
async function createInvite(server: DevServer, organizationName: string, name?: string): Promise<Membership & { email: string }> {
    const assigner = await server.signIn(createEmail());
    const { id } = await createOrganization(assigner, organizationName);
    const email = createEmail();
    return { ...(await assigner.send<Membership>('POST', '/memberships', { org_id: id, email, name, role: 'official' })), email };
}

async function createOfficial(server: DevServer, organizationName = 'Valley Youth Soccer', name = 'Jordan Lee'): Promise<string> {
    const { id, email } = await createInvite(server, organizationName);
    await (await server.signIn(email, name)).send('POST', `/memberships/${id}/accept`);
    return email;
}

async function getInvitePath({ api }: SceneContext): Promise<string> {
    const { memberships } = await api.send<Sync>('GET', '/sync');
    return `/invite/${memberships[0]?.id}`;
}

async function requestCode(page: Page): Promise<void> {
    await page.getByLabel('E-mail').fill(createEmail());
    await tapControl(page, 'Send me a code');
    await page.getByLabel('Six-digit code').waitFor();
}

async function enterCode(page: Page, code: string): Promise<void> {
    await requestCode(page);
    await page.getByLabel('Six-digit code').fill(code);
}

/** Opens the Settings tab, then taps the named buttons in order. */
function tapInSettings(...buttonNames: (string | RegExp)[]): (page: Page) => Promise<void> {
    return async (page) => {
        await tapControl(page, 'Settings', 'tab');
        for (const name of buttonNames) await tapControl(page, name);
    };
}

const inviteAccount: Scene['account'] = async (server) => (await createInvite(server, 'Valley Youth Soccer', 'Jordan Lee')).email;
const newOrganization = { account: NEW_ACCOUNT, path: '/organization/new' };
const editOrganization: Scene = { name: 'organization-edit', account: ACCOUNTS.assigner, path: '/organization/edit' };
const official = { account: ACCOUNTS.official, path: '/' };
const assigner = { account: ACCOUNTS.assigner, path: '/' };

export const scenes: Scene[] = [
    { name: 'sign-in', path: '/', isMain: true },
    { name: 'sign-in-invalid', path: '/', interact: (page) => tapControl(page, 'Send me a code') },
    {
        name: 'sign-in-error',
        path: '/',
        setUp: failRequests('/auth/code'),
        interact: async (page) => {
            await page.getByLabel('E-mail').fill(NEW_ACCOUNT);
            await tapControl(page, 'Send me a code');
        },
    },
    { name: 'code-entry', path: '/', interact: (page) => enterCode(page, '482'), isMain: true },
    { name: 'code-entry-loading', path: '/', setUp: stallRequests('/auth/verify'), interact: (page) => enterCode(page, '482917') },
    { name: 'code-entry-refused', path: '/', interact: (page) => enterCode(page, '482917') },
    { name: 'no-access', account: NEW_ACCOUNT, path: '/', isMain: true },
    { name: 'no-access-offline', account: NEW_ACCOUNT, path: '/', interact: goOffline },
    { name: 'first-invite', account: inviteAccount, path: '/', isMain: true },
    { name: 'first-invite-decline', account: inviteAccount, path: '/', interact: (page) => tapControl(page, 'Decline') },
    {
        name: 'open-invite-long-names',
        account: async (server) => (await createInvite(server, LONG_ORGANIZATION_NAME, LONG_PERSON_NAME)).email,
        path: getInvitePath,
    },
    { name: 'closed-invite', account: NEW_ACCOUNT, path: `/invite/${randomUUID()}` },
    { ...newOrganization, name: 'organization-new', isMain: true },
    { ...newOrganization, name: 'organization-currency', interact: (page) => tapControl(page, /^Currency/) },
    { ...newOrganization, name: 'organization-time-zone', interact: (page) => tapControl(page, /^Time zone/) },
    editOrganization,
    {
        ...editOrganization,
        name: 'organization-edit-loading',
        setUp: (page, context) => stallRequests(`/organizations/${context.orgId}`)(page, context),
    },
    {
        ...editOrganization,
        name: 'organization-edit-error',
        setUp: (page, context) => failRequests(`/organizations/${context.orgId}`)(page, context),
    },
    { name: 'account', account: NEW_ACCOUNT, path: '/account' },
    { ...official, name: 'settings-official', interact: tapInSettings(), isMain: true },
    { ...assigner, name: 'settings-assigner', interact: tapInSettings() },
    {
        name: 'settings-long-names-permission-off',
        account: (server) => createOfficial(server, LONG_ORGANIZATION_NAME, LONG_PERSON_NAME),
        path: '/',
        setUp: (page) => page.addInitScript((key) => localStorage.setItem(key, 'true'), STORAGE_KEYS.isPushRefused),
        interact: tapInSettings(),
    },
    { ...official, name: 'settings-name', interact: tapInSettings(/Edit your name/) },
    { ...official, name: 'settings-theme', interact: tapInSettings(/^Theme/) },
    { ...official, name: 'settings-calendar-off', interact: tapInSettings(/^Calendar link/) },
    {
        name: 'settings-calendar-new',
        account: createOfficial,
        path: '/',
        interact: tapInSettings(/^Calendar link/, 'Turn on link'),
    },
    {
        name: 'settings-calendar-on',
        account: createOfficial,
        path: '/',
        setUp: (_page, { api }) => api.send('POST', '/me/calendar-feed'),
        interact: tapInSettings(/^Calendar link/),
    },
    { ...official, name: 'settings-leave', interact: tapInSettings(/^Leave Valley/) },
    { ...official, name: 'settings-sign-out', interact: tapInSettings('Sign out') },
    { ...official, name: 'settings-delete', interact: tapInSettings('Delete account') },
    { name: 'settings-last-assigner', account: createSoleAssigner, path: '/', interact: tapInSettings(/^Leave Valley/, /^Leave$/) },
];
