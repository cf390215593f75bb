import type { MemberRole } from '../../src/db/schema.generated.js';
import type { Membership } from '../../src/schemas/membership.schema.js';
import { DEMO_TIMEZONE, type DemoClient } from './demoClient.js';
import type { DemoOrganization, Person } from './types.js';

const SETUP_DAY = -60;
const RECENT_INVITE_DAY = -2;

export interface SeededOrganization extends DemoOrganization {
    id: string;
    owner: Person;
    roleIdByName: Map<string, string>;
}

function inviteMember(client: DemoClient, organization: SeededOrganization, person: Person, role: MemberRole): Promise<Membership> {
    const body = { org_id: organization.id, email: person.email, name: person.display_name, role };
    return client.sendRequest(organization.owner, 'post', '/memberships', body);
}

async function seedMembers(client: DemoClient, organization: SeededOrganization): Promise<void> {
    const members = [
        ...organization.assigners.slice(1).map((person) => ({ person, role: 'assigner' as const })),
        ...[...organization.namedOfficials, ...organization.rotatingOfficials].map((person) => ({
            person,
            role: 'official' as const,
        })),
    ];
    for (const { person, role } of members) {
        const invite = await inviteMember(client, organization, person, role);
        await client.sendRequest(person, 'post', `/memberships/${invite.id}/accept`);
    }

    client.clock.setTime(RECENT_INVITE_DAY, '09:30');
    for (const person of organization.openInvites) await inviteMember(client, organization, person, 'official');
    for (const person of organization.declinedInvites) {
        const invite = await inviteMember(client, organization, person, 'official');
        await client.sendRequest(person, 'post', `/memberships/${invite.id}/decline`);
    }
}

async function seedRates(client: DemoClient, organization: SeededOrganization): Promise<void> {
    const { id: orgId, owner, roleIdByName } = organization;
    for (const [name, rateCents] of Object.entries(organization.rateCentsByRole)) {
        const body = { org_id: orgId, name, base_rate_cents: rateCents };
        const role = await client.sendRequest<{ id: string }>(owner, 'post', '/officiating-roles', body);
        roleIdByName.set(name, role.id);
    }
    for (const league of organization.leagues) {
        await client.sendRequest(owner, 'post', '/league-templates', {
            org_id: orgId,
            name: league.name,
            duration_min: league.durationMin,
            crew_role_ids: league.crew.map((roleName) => roleIdByName.get(roleName)),
            rates: Object.entries(league.rateCentsByRole ?? {}).map(([roleName, rateCents]) => ({
                officiating_role_id: roleIdByName.get(roleName),
                rate_cents: rateCents,
            })),
        });
    }
}

/** Creates the organization with its roles, league templates, members and invites. */
export async function seedOrganization(client: DemoClient, description: DemoOrganization): Promise<SeededOrganization> {
    client.clock.setTime(SETUP_DAY, '10:00');
    const [owner] = description.assigners;
    const body = { name: description.name, currency: 'USD', timezone: DEMO_TIMEZONE };
    const { id } = await client.sendRequest<{ id: string }>(owner, 'post', '/organizations', body);
    const organization = { ...description, id, owner, roleIdByName: new Map<string, string>() };
    await seedRates(client, organization);
    await seedMembers(client, organization);
    return organization;
}
