import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { getSortedStatuses } from '../support/accountFactories.js';
import {
    buildGameBody,
    createGame,
    createLeague,
    createMembership,
    getTimeInHours,
    type TestLeague,
} from '../support/factories.js';
import { revokeOfficial } from '../support/payFactories.js';
import {
    buildFullCrew,
    buildSlot,
    createSecondLeague,
    postAccept,
    postAssign,
    putFirstSlot,
    putGame,
    reloadGame,
} from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

describe('concurrent requests', () => {
    it('book an official once across two organizations', async () => {
        const secondLeague = await createSecondLeague(server, league);
        const owners = [league, secondLeague, league, secondLeague];
        const requests = owners.map((owner) => owner.assigner.api.post('/games').send(buildGameBody(server, owner)));
        expect(getSortedStatuses(await Promise.all(requests))).toEqual([201, 409, 409, 409]);
    });

    it('do not deadlock when two organizations book the same officials in opposite order', async () => {
        const secondLeague = await createSecondLeague(server, league);
        await createMembership(server, secondLeague.orgId, league.otherOfficial);
        const reversedLeague = { ...secondLeague, official: league.otherOfficial, otherOfficial: league.official };
        const requests = [24, 48, 72, 96].flatMap((hourCount) =>
            [league, reversedLeague].map((owner) => {
                const values = { starts_at: getTimeInHours(server, hourCount), slots: buildFullCrew(owner) };
                return owner.assigner.api.post('/games').send(buildGameBody(server, owner, values));
            })
        );
        expect(getSortedStatuses(await Promise.all(requests))).toEqual([201, 201, 201, 201, 409, 409, 409, 409]);
    });

    it('create one game from one id', async () => {
        const body = buildGameBody(server, league, { id: randomUUID() });
        const requests = [body, body, body].map((sameBody) => league.assigner.api.post('/games').send(sameBody));
        expect(getSortedStatuses(await Promise.all(requests))).toEqual([200, 200, 201]);
    });

    it('apply only one of two edits of the same version', async () => {
        const game = await createGame(server, league);
        const requests = ['Harbor Turf', 'Lincoln School'].map((venueName) => putGame(league, game, { venue_name: venueName }));
        expect(getSortedStatuses(await Promise.all(requests))).toEqual([200, 409]);
    });

    it('leave the slot pending for the new official when an accept races a reassignment', async () => {
        const game = await createGame(server, league);
        await Promise.all([
            postAccept(league.official, game.assignments[0]),
            putFirstSlot(league, game, { user_id: league.otherOfficial.id }).expect(200),
        ]);
        expect((await reloadGame(league, game)).assignments).toMatchObject([
            { user_id: league.otherOfficial.id, status: 'pending' },
        ]);
    });

    it('leave the slot unfilled when an assignment races the official’s revocation', async () => {
        const game = await createGame(server, league, { slots: [buildSlot(league.referee, null)] });
        await Promise.all([postAssign(league, game.assignments[0], { user_id: league.official.id }), revokeOfficial(league)]);
        expect((await reloadGame(league, game)).assignments).toMatchObject([{ status: 'unfilled' }]);
    });
});
