import { describe, expect, it } from 'vitest';
import { setUpDeployment } from '../support/deployment.js';
import { createLeague, createMembership, getTimeInHours } from '../support/factories.js';
import { POLLING } from '../support/loopback.js';

const deployment = setUpDeployment(2);
const { fixtures, processes } = deployment;

describe('two processes on one database', () => {
    it('accept 1 of 50 concurrent overlapping saves in 5 organizations and answer 409 to the rest', async () => {
        const { official } = await createLeague(fixtures);
        const leagues = [];
        for (let leagueIndex = 0; leagueIndex < 5; leagueIndex++) {
            const league = await createLeague(fixtures);
            await createMembership(fixtures, league.orgId, official);
            leagues.push({ ...league, official });
        }

        const saves = Array.from({ length: 50 }, (_, index) => {
            const startsAt = getTimeInHours(fixtures, 72 + index / 60);
            return deployment.saveGame(processes[index % 2], leagues[index % 5], 0, { starts_at: startsAt });
        });
        const statuses = (await Promise.all(saves)).map((response) => response.status);

        expect(statuses.toSorted()).toEqual([201, ...Array(49).fill(409)]);
        const assignments = await fixtures.db.selectFrom('assignments').select('id').where('user_id', '=', official.id).execute();
        expect(assignments).toHaveLength(1);
    });

    it('tell a socket on one process of a write on the other', async () => {
        const league = await createLeague(fixtures);
        const { messages } = await deployment.openSocket(processes[1], league.official);
        await deployment.saveGame(processes[0], league).expect(201);
        await expect.poll(() => messages, POLLING).toContainEqual({ type: 'changed', org_id: league.orgId });
    });

    it('close a socket on one process after a sign-out on the other', async () => {
        const { official } = await createLeague(fixtures);
        const { closeCode } = await deployment.openSocket(processes[1], official);
        await processes[0].createClient(official).post('/auth/sign-out').expect(204);
        expect(await closeCode).toBe(4401);
    });
});
