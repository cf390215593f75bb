import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_SLOT_COUNT } from '../../src/schemas/common.schema.js';
import { MAX_PROPOSAL_SLOT_COUNT } from '../../src/schemas/proposal.schema.js';
import { planNewGame } from '../../src/services/games/planGame.js';
import { savePlans } from '../../src/services/games/savePlans.js';
import { writeAsMember } from '../../src/services/write/organizationWrite.js';
import {
    buildRefereeSlots,
    createBlock,
    createGameAt,
    createGameElsewhere,
    createOpenGameAt,
    getCrew,
    getLocalInstant,
    SATURDAY,
    updateMembership,
} from '../support/availabilityFactories.js';
import { buildGameBody, createLeague, type TestLeague } from '../support/factories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

function requestProposal(values = {}) {
    return league.assigner.api
        .post('/assignment-proposals')
        .send({ org_id: league.orgId, start_date: SATURDAY, end_date: SATURDAY, ...values });
}

async function createProposal() {
    const response = await requestProposal().expect(200);
    return response.body;
}

describe('POST /assignment-proposals', () => {
    it('returns the names, games and loads that the review shows', async () => {
        await createGameAt(server, league, '09:00');
        await createBlock(league.otherOfficial);
        const game = await createOpenGameAt(server, league, '11:00');
        expect(await createProposal()).toMatchObject({
            proposals: [
                { assignment_id: game.assignments[0].id, game_id: game.id, role_name: 'Referee', display_name: 'Dana Ortiz' },
            ],
            unfilled: [],
            games: [{ id: game.id, starts_at: game.starts_at, venue_name: 'Riverside Park' }],
            loads: [
                { display_name: 'Dana Ortiz', assigned_count: 1, proposed_count: 1 },
                { display_name: 'Marcus Bell', assigned_count: 0, proposed_count: 0 },
            ],
        });
    });

    it('stores nothing', async () => {
        const game = await createOpenGameAt(server, league, '11:00');
        await createProposal();
        expect(await getCrew(league, game)).toEqual([{ user_id: null, status: 'unfilled' }]);
    });

    it('proposes another official for a declined slot', async () => {
        const game = await createGameAt(server, league, '11:00');
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        expect((await createProposal()).proposals).toMatchObject([{ user_id: league.otherOfficial.id }]);
    });

    it('skips an official whose declined slot has since been reassigned', async () => {
        const game = await createGameAt(server, league, '11:00', { slots: buildRefereeSlots(league, league.official, null) });
        await league.official.api.post(`/assignments/${game.assignments[0].id}/decline`).expect(200);
        const proposals = [{ assignment_id: game.assignments[0].id, user_id: league.otherOfficial.id }];
        await league.assigner.api.post('/assignment-proposals/apply').send({ org_id: league.orgId, proposals }).expect(200);
        expect((await createProposal()).unfilled[0].conflict_counts).toContainEqual({ code: 'declined', official_count: 1 });
    });

    it('skips an official who is booked in another organization', async () => {
        await createGameElsewhere(server, league.official, '11:00');
        await createOpenGameAt(server, league, '11:00', { slots: buildRefereeSlots(league, null, null) });
        expect(await createProposal()).toMatchObject({
            proposals: [{ user_id: league.otherOfficial.id }],
            unfilled: [{ reason: 'none_available' }],
        });
    });

    it('counts the proposed rows among the reasons for an open slot', async () => {
        await createOpenGameAt(server, league, '11:00', { slots: buildRefereeSlots(league, null, null, null) });
        expect((await createProposal()).unfilled).toMatchObject([{ conflict_counts: [{ code: 'overlap', official_count: 2 }] }]);
    });

    it.each([
        ['none_qualified', { qualified_leagues: ['U8'] }],
        ['no_officials', { status: 'revoked' }],
    ])('gives the reason %s', async (reason, values) => {
        await updateMembership(server, league.official, values);
        await updateMembership(server, league.otherOfficial, values);
        await createOpenGameAt(server, league, '11:00');
        expect((await createProposal()).unfilled).toMatchObject([{ reason }]);
    });

    it('takes the dates in the organization’s time zone', async () => {
        const lateGame = await createOpenGameAt(server, league, '23:30');
        await createOpenGameAt(server, league, '23:30', { starts_at: getLocalInstant('23:30', '2027-03-19') });
        expect((await createProposal()).games).toMatchObject([{ id: lateGame.id }]);
    });

    it('skips a game that has started', async () => {
        const game = await createOpenGameAt(server, league, '11:00');
        server.clock.setTime(game.starts_at);
        expect(await createProposal()).toEqual({ proposals: [], unfilled: [], games: [], loads: [] });
    });

    it('returns 400 past the limit of open slots', async () => {
        const gameCount = Math.floor(MAX_PROPOSAL_SLOT_COUNT / MAX_SLOT_COUNT) + 1;
        const slots = buildRefereeSlots(league, ...Array(MAX_SLOT_COUNT).fill(null));
        const body = buildGameBody(server, league, { slots });
        const caller = { userId: league.assigner.id, organization: league.organization, role: 'assigner' as const };
        await writeAsMember(server.context, caller, (write) => {
            const game = { ...body, starts_at: new Date(getLocalInstant('11:00')) };
            return savePlans(
                write,
                Array.from({ length: gameCount }, () => planNewGame(game, write.now))
            );
        });
        const response = await requestProposal().expect(400);
        expect(response.body.message).toBe('Auto-assign takes up to 5,000 open slots at once. Choose fewer days.');
    });

    it('accepts 31 days', async () => {
        await requestProposal({ end_date: '2027-04-19' }).expect(200);
    });

    it.each([
        ['32 days', '2027-04-20'],
        ['an end before the start', '2027-03-19'],
    ])('returns 400 for %s', async (_title, endDate) => {
        await requestProposal({ end_date: endDate }).expect(400);
    });
});
