import { randomUUID } from 'node:crypto';
import type { Membership, OfficiatingRole, Organization } from '../../src/state/api/endpoints.generated';
import type { ApiClient } from '../apiClient';
import type { DevServer } from './devServer';
import type { SceneContext } from './scene';

export const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
export const LONG_LEAGUE = 'Northern California Under-16 Girls Premier Invitational Cup';
export const LONG_VENUE = 'Northwestern Consolidated Regional Athletic Complex and Park';

export function createEmail(): string {
    return `${randomUUID()}@example.com`;
}

/** A new organization, with `api` signed in as its new assigner, whose address is `email`. */
export async function createOrganization(
    server: DevServer,
    values: Partial<Organization> = {}
): Promise<SceneContext & { email: string }> {
    const email = createEmail();
    const api = await server.signIn(email, 'Alex Rivera');
    const organization = { name: 'Harbor Hockey', currency: 'USD', timezone: 'America/Los_Angeles', ...values };
    const { id: orgId } = await api.send<Organization>('POST', '/organizations', organization);
    return { server, api, orgId, email };
}

/** A scene's `account`: the assigner of an empty organization. */
export async function createNewAssigner(server: DevServer): Promise<string> {
    return (await createOrganization(server)).email;
}

export function createRole({ api, orgId }: SceneContext, name = 'Referee', rateCents = 4500): Promise<OfficiatingRole> {
    return api.send('POST', '/officiating-roles', { org_id: orgId, name, base_rate_cents: rateCents });
}

/** Invites an official and accepts as them. */
export async function addOfficial({ server, api, orgId }: SceneContext, name: string, email = createEmail()): Promise<ApiClient> {
    const official = await server.signIn(email, name);
    const { id } = await api.send<Membership>('POST', '/memberships', { org_id: orgId, email, role: 'official' });
    await official.send('POST', `/memberships/${id}/accept`);
    return official;
}
