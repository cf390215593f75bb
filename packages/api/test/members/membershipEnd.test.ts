import { describe, expect, it } from 'vitest';
import { createAssigner, createInvite, getMembershipRow, getSortedStatuses } from '../support/accountFactories.js';
import {
    buildGameBody,
    createAcceptedGame,
    createGame,
    createLeague,
    createMembership,
    getTimeInHours,
} from '../support/factories.js';
import { createSecondLeague } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function revokeMember(assigner, member) {
    return assigner.api.post(`/memberships/${member.membershipId}/revoke`);
}

function leaveOrganization(member) {
    return member.api.post(`/memberships/${member.membershipId}/leave`);
}

async function getStatus(member) {
    return (await getMembershipRow(server, member.membershipId)).status;
}

async function getSlotStatus(league, game) {
    const { body } = await league.assigner.api.get(`/games/${game.id}`).expect(200);
    return body.assignments[0].status;
}

describe('POST /memberships/:id/revoke', () => {
    it('reopens the official’s slot in a future game', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league);
        await revokeMember(league.assigner, league.official).expect(200);
        expect(await getSlotStatus(league, game)).toBe('unfilled');
    });

    it('keeps the official in a game that has started', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, -1) });
        await revokeMember(league.assigner, league.official).expect(200);
        expect(await getSlotStatus(league, game)).toBe('accepted');
    });

    it('keeps the official’s games in another organization', async () => {
        const league = await createLeague(server);
        const otherLeague = { ...(await createLeague(server)), official: league.official };
        await createMembership(server, otherLeague.orgId, league.official);
        const game = await createGame(server, otherLeague);
        await revokeMember(league.assigner, league.official).expect(200);
        expect(await getSlotStatus(otherLeague, game)).toBe('pending');
    });

    it('keeps the games of an official whose assigner membership is revoked', async () => {
        const league = await createLeague(server);
        const membership = await createMembership(server, league.orgId, league.official, { role: 'assigner' });
        const game = await createGame(server, league);
        await revokeMember(league.assigner, { membershipId: membership.id }).expect(200);
        expect(await getSlotStatus(league, game)).toBe('pending');
    });

    it('returns the current state when repeated', async () => {
        const { assigner, official } = await createLeague(server);
        const { body } = await revokeMember(assigner, official).expect(200);
        await revokeMember(assigner, official).expect(200, body);
    });

    it('returns 409 for the last active assigner, even with another one invited', async () => {
        const league = await createLeague(server);
        await createInvite(league, 'second@example.com', { role: 'assigner' });
        const { body } = await revokeMember(league.assigner, league.assigner).expect(409);
        expect(body.code).toBe('last_assigner');
        expect(await getStatus(league.assigner)).toBe('active');
    });

    it('keeps one assigner when two revoke each other at once', async () => {
        const { assigner, orgId } = await createLeague(server);
        const secondAssigner = await createAssigner(server, orgId);
        const responses = await Promise.all([revokeMember(assigner, secondAssigner), revokeMember(secondAssigner, assigner)]);
        expect(getSortedStatuses(responses)).toEqual([200, 403]);
    });

    it('leaves the official no slot when it races with an assignment', async () => {
        for (let round = 0; round < 5; round++) {
            const league = await createLeague(server);
            const { assigner, official } = league;
            await Promise.all([
                assigner.api.post('/games').send(buildGameBody(server, league)),
                revokeMember(assigner, official).expect(200),
            ]);
            const rows = await server.db.selectFrom('assignments').select('status').where('user_id', '=', official.id).execute();
            expect(rows).not.toContainEqual({ status: 'pending' });
        }
    });
});

describe('POST /memberships/:id/leave', () => {
    it('reopens an accepted slot that is more than 24 hours ahead', async () => {
        const league = await createLeague(server);
        const game = await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, 25) });
        await leaveOrganization(league.official).expect(200);
        expect([await getStatus(league.official), await getSlotStatus(league, game)]).toEqual(['revoked', 'unfilled']);
    });

    it('returns 409 when an accepted game starts in exactly 24 hours', async () => {
        const league = await createLeague(server);
        await createAcceptedGame(server, league, { starts_at: getTimeInHours(server, 24) });
        const { body } = await leaveOrganization(league.official).expect(409);
        expect(body.code).toBe('decline_deadline_passed');
        expect(await getStatus(league.official)).toBe('active');
    });

    it('is allowed with a pending game inside 24 hours', async () => {
        const league = await createLeague(server);
        await createGame(server, league, { starts_at: getTimeInHours(server, 2) });
        await leaveOrganization(league.official).expect(200);
    });

    it('is allowed with an accepted game of another organization inside 24 hours', async () => {
        const league = await createLeague(server);
        await createAcceptedGame(server, await createSecondLeague(server, league), { starts_at: getTimeInHours(server, 2) });
        await leaveOrganization(league.official).expect(200);
    });

    it('keeps one assigner when two leave at once', async () => {
        const { assigner, orgId } = await createLeague(server);
        const secondAssigner = await createAssigner(server, orgId);
        const responses = await Promise.all([leaveOrganization(assigner), leaveOrganization(secondAssigner)]);
        expect(getSortedStatuses(responses)).toEqual([200, 409]);
    });
});
