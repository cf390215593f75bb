import type { PayStub, StubPreview } from '../../src/schemas/stub.schema.js';
import type { DemoClient } from './demoClient.js';
import type { SeededOrganization } from './seedOrganization.js';
import type { DemoPayPeriod, Person } from './types.js';

/** Returns undefined if the official earned nothing in the period. */
export async function createDraftStub(
    client: DemoClient,
    { id: orgId, owner }: SeededOrganization,
    official: Person,
    period: DemoPayPeriod
): Promise<PayStub | undefined> {
    const selection = {
        org_id: orgId,
        user_id: await client.getUserId(official),
        period_start: client.clock.getDate(period.startDay),
        period_end: client.clock.getDate(period.endDay),
    };
    const preview = await client.sendRequest<StubPreview>(owner, 'get', '/stubs/preview', selection);
    // The preview includes every unpaid cancellation fee, also those of games that were canceled after the period.
    const lines = preview.lines.filter((line) => line.game_date !== null && line.game_date <= selection.period_end);
    if (lines.length === 0) return undefined;
    return client.sendRequest(owner, 'post', '/stubs', { ...selection, lines: [...lines, ...period.extraLines] });
}

/** Issues the stubs of each pay period on the morning after it. */
export async function seedStubs(client: DemoClient, organization: SeededOrganization): Promise<void> {
    for (const period of organization.payPeriods) {
        client.clock.setTime(period.endDay + 1, '10:00');
        for (const official of [...organization.namedOfficials, ...organization.rotatingOfficials]) {
            const draft = await createDraftStub(client, organization, official, period);
            if (draft) await client.sendRequest(organization.owner, 'post', `/stubs/${draft.id}/issue`);
        }
    }
}
