import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { getOrganizationRow, getSortedStatuses } from '../support/accountFactories.js';
import { createAcceptedGame, createGame, createLeague, createUser } from '../support/factories.js';
import { createDraft, TRAVEL_LINE } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
const ORGANIZATION = { name: 'Valley Youth Soccer', currency: 'USD', timezone: 'America/Chicago' };

function postOrganization(user, values = {}) {
    return user.api.post('/organizations').send({ ...ORGANIZATION, ...values });
}

function patchOrganization(league, values) {
    return league.assigner.api.patch(`/organizations/${league.orgId}`).send(values);
}

describe('POST /organizations', () => {
    it('makes the caller an active assigner', async () => {
        const user = await createUser(server);
        const { body: organization } = await postOrganization(user).expect(201);
        const { body } = await user.api.get('/memberships').query({ org_id: organization.id }).expect(200);
        expect(body.items).toMatchObject([{ user_id: user.id, role: 'assigner', status: 'active' }]);
    });

    it('returns 200 and the stored record for a repeated id', async () => {
        const user = await createUser(server);
        const { body: stored } = await postOrganization(user).expect(201);
        await postOrganization(user, { id: stored.id, name: 'Changed' }).expect(200, stored);
    });

    it('creates one organization when one id arrives 5 times at once', async () => {
        const user = await createUser(server);
        const id = randomUUID();
        const responses = await Promise.all(Array.from({ length: 5 }, () => postOrganization(user, { id })));
        expect(getSortedStatuses(responses)).toEqual([200, 200, 200, 200, 201]);
    });

    it('returns 404 for the id of someone else’s organization', async () => {
        const league = await createLeague(server);
        const user = await createUser(server);
        await postOrganization(user, { id: league.orgId }).expect(404);
        await user.api.get(`/organizations/${league.orgId}`).expect(404);
    });

    it.each(['UTC', 'Asia/Kolkata', 'America/Argentina/Buenos_Aires', 'America/Port-au-Prince', 'Etc/GMT+5'])(
        'accepts the time zone %s',
        async (timezone) => {
            const { body } = await postOrganization(await createUser(server), { timezone }).expect(201);
            expect(body.timezone).toBe(timezone);
        }
    );

    it.each([
        ['currency', 'ABC'],
        ['timezone', 'Mars/Olympus'],
        ['timezone', 'IST'],
        ['name', '  '],
    ])('returns 400 for the %s "%s"', async (field, value) => {
        const { body } = await postOrganization(await createUser(server), { [field]: value }).expect(400);
        expect(body.details.fields).toMatchObject([{ field }]);
    });
});

describe('PATCH /organizations/:id', () => {
    it('changes only the given fields', async () => {
        const league = await createLeague(server);
        const changes = { timezone: 'Europe/London', reminders_enabled: false };
        await patchOrganization(league, changes).expect(200);
        expect(await getOrganizationRow(server, league.orgId)).toMatchObject({ ...changes, name: 'Valley Youth Soccer' });
    });

    it('changes the currency while games are only pending', async () => {
        const league = await createLeague(server);
        await createGame(server, league);
        const { body } = await patchOrganization(league, { currency: 'EUR' }).expect(200);
        expect(body).toMatchObject({ currency: 'EUR', is_currency_locked: false });
    });

    it('returns 409 for a new currency once a rate snapshot exists', async () => {
        const league = await createLeague(server);
        await createAcceptedGame(server, league);
        const { body } = await patchOrganization(league, { currency: 'EUR' }).expect(409);
        expect(body.code).toBe('currency_locked');
        expect((await getOrganizationRow(server, league.orgId)).currency).toBe('USD');
    });

    it('returns 409 for a new currency once a stub exists', async () => {
        const league = await createLeague(server);
        await createDraft(league, [TRAVEL_LINE]);
        await patchOrganization(league, { currency: 'EUR' }).expect(409);
    });

    it('accepts the unchanged currency while it is locked', async () => {
        const league = await createLeague(server);
        await createAcceptedGame(server, league);
        const { body } = await patchOrganization(league, { name: 'Valley Soccer', currency: 'USD' }).expect(200);
        expect(body).toMatchObject({ name: 'Valley Soccer', is_currency_locked: true });
    });
});
