import { EventEmitter, once } from 'node:events';
import { describe, expect, it } from 'vitest';
import { writeAsMember } from '../src/services/write/organizationWrite.js';
import { createLeague, type TestLeague } from './support/factories.js';
import { setUpTestServer } from './support/testServer.js';

const server = setUpTestServer();

function writeAsAssigner(league: TestLeague, operation) {
    return writeAsMember(
        server.context,
        { userId: league.assigner.id, organization: league.organization, role: 'assigner' },
        operation
    );
}

describe('writeAsMember', () => {
    it('increments data_version', async () => {
        const league = await createLeague(server);
        const dataVersion = await writeAsAssigner(league, async (write) => write.organization.data_version);
        expect(dataVersion).toBe(league.organization.data_version + 1);
    });

    it('queues one notification for all events of one user', async () => {
        const league = await createLeague(server);
        await writeAsAssigner(league, async ({ changes }) => {
            changes.notifyUser(league.official.id, { type: 'assigned', assignment_id: 'first' });
            changes.notifyUser(league.official.id, { type: 'assigned', assignment_id: 'second' });
        });
        const notifications = await server.getQueuedNotifications(league.official.id);
        expect(notifications.map(({ events }) => events.length)).toEqual([2]);
    });

    it('queues no notification when the operation throws', async () => {
        const league = await createLeague(server);
        const write = writeAsAssigner(league, async ({ changes }) => {
            changes.notifyUser(league.official.id, { type: 'assigned', assignment_id: 'first' });
            throw new Error('operation failed');
        });
        await expect(write).rejects.toThrow('operation failed');
        expect(await server.getQueuedNotifications(league.official.id)).toEqual([]);
    });

    it('leaves connections for other organizations while 20 writes wait for one organization', async () => {
        const busyLeague = await createLeague(server);
        const otherLeague = await createLeague(server);
        const gate = new EventEmitter();
        const gateOpened = once(gate, 'open');
        const waitingWrites = Array.from({ length: 20 }, () => writeAsAssigner(busyLeague, () => gateOpened));

        const otherOrgId = await writeAsAssigner(otherLeague, async (write) => write.organization.id);
        gate.emit('open');
        await Promise.all(waitingWrites);
        expect(otherOrgId).toBe(otherLeague.organization.id);
    });

    it('rejects a second lockUsers call that adds a user', async () => {
        const league = await createLeague(server);
        const write = writeAsAssigner(league, async ({ lockUsers }) => {
            await lockUsers([league.official.id]);
            await lockUsers([league.otherOfficial.id]);
        });
        await expect(write).rejects.toThrow('missing from the first call');
    });
});
