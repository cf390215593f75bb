import { beforeEach, describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/utils/time.js';
import { createAcceptedGame, createGame, createLeague, createUser, type TestLeague } from '../support/factories.js';
import { createDraft, createIssuedStub, revokeOfficial, swapOfficials, TRAVEL_LINE } from '../support/payFactories.js';
import { createPaidGame, createSecondLeague, getSync } from '../support/scheduleFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
let league: TestLeague;

beforeEach(async () => {
    league = await createLeague(server);
});

async function getEtag() {
    const response = await league.official.api.get('/sync').expect(200);
    return response.headers.etag;
}

async function getConditionalStatus(etag: string) {
    const response = await league.official.api.get('/sync').set('If-None-Match', etag);
    return response.status;
}

function inviteOfficial(owner: TestLeague, email: string | null) {
    return owner.assigner.api.post('/memberships').send({ org_id: owner.orgId, email, role: 'official' }).expect(201);
}

/** Issues a stub at `instant`. The sessions stay valid because they were last used later. */
async function issueStubAt(instant: string) {
    const now = server.clock.now();
    server.clock.setTime(instant);
    const stub = await createIssuedStub(league, [TRAVEL_LINE], { period_start: '2025-12-01', period_end: '2025-12-31' });
    server.clock.setTime(now);
    return stub;
}

describe('memberships in GET /sync', () => {
    it('are empty for a user without an invite', async () => {
        const user = await createUser(server);
        expect(await getSync(user)).toMatchObject({ user: { id: user.id }, organizations: [], memberships: [], games: [] });
    });

    it('include an open invite with its organization, but no roles or addresses', async () => {
        const user = await createUser(server);
        await inviteOfficial(league, user.email);
        expect(await getSync(user)).toMatchObject({
            memberships: [{ org_id: league.orgId, status: 'invited' }],
            organizations: [{ name: 'Valley Youth Soccer', assigner_emails: [] }],
            officiating_roles: [],
        });
    });

    it('give a member the addresses of the assigners', async () => {
        expect((await getSync(league.official)).organizations).toMatchObject([{ assigner_emails: [league.assigner.email] }]);
    });

    it('give base rates to assigners only', async () => {
        const getRates = async (user) => (await getSync(user)).officiating_roles.map((role) => role.base_rate_cents);
        expect(await getRates(league.assigner)).toEqual([4500, 3000]);
        expect(await getRates(league.official)).toEqual([null, null]);
    });

    it('leave a revoked official only the data of their other organization', async () => {
        const secondLeague = await createSecondLeague(server, league);
        const game = await createGame(server, secondLeague);
        await createPaidGame(server, league);
        await revokeOfficial(league);
        const sync = await getSync(league.official);
        expect(sync).toMatchObject({ games: [{ id: game.id }], stubs: [], lines: [] });
        expect(JSON.stringify(sync)).not.toContain(league.orgId);
    });
});

describe('stubs in GET /sync', () => {
    it('include an issued stub with its lines', async () => {
        const stub = await createIssuedStub(league, [TRAVEL_LINE]);
        expect(await getSync(league.official)).toMatchObject({
            stubs: [{ id: stub.id }],
            lines: stub.lines,
            has_older_stubs: false,
        });
    });

    it('omit drafts and other officials’ stubs', async () => {
        await createDraft(league, [TRAVEL_LINE]);
        await createIssuedStub(swapOfficials(league), [TRAVEL_LINE]);
        expect(await getSync(league.official)).toMatchObject({ stubs: [], lines: [] });
    });

    it('start with last year in the organization’s time zone', async () => {
        await issueStubAt('2025-12-31T20:00:00-08:00');
        const stub = await issueStubAt('2026-01-01T00:00:00-08:00');
        expect(await getSync(league.official)).toMatchObject({ stubs: [{ id: stub.id }], has_older_stubs: true });
    });
});

describe('the ETag of GET /sync', () => {
    it('gives 304 while nothing changes', async () => {
        await createGame(server, league);
        expect(await getConditionalStatus(await getEtag())).toBe(304);
    });

    it('identifies a payload that stays the same when a game ends', async () => {
        await createAcceptedGame(server, league);
        const before = await getSync(league.official);
        server.clock.advanceBy(5 * DAY_MS);
        expect(await getSync(league.official)).toEqual(before);
    });

    it('stays the same when an unrelated organization changes', async () => {
        const etag = await getEtag();
        await createGame(server, await createLeague(server));
        expect(await getConditionalStatus(etag)).toBe(304);
    });

    it.each([
        ['a new game', () => createGame(server, league)],
        ['a revocation', () => revokeOfficial(league)],
        ['an invite', async () => inviteOfficial(await createLeague(server), league.official.email)],
        ['another member’s rename', () => league.otherOfficial.api.patch('/me').send({ display_name: 'Marc Bell' }).expect(200)],
        ['the notification toggle', () => league.official.api.patch('/me').send({ notifications_enabled: false }).expect(200)],
        ['a calendar link', () => league.official.api.post('/me/calendar-feed')],
    ])('changes after %s', async (_change, applyChange) => {
        const etag = await getEtag();
        await applyChange();
        expect(await getConditionalStatus(etag)).toBe(200);
    });
});
