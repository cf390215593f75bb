import { beforeAll, describe, expect, it } from 'vitest';
import { STATUS_BY_ERROR_CODE } from '../../src/errors.js';
import { routes } from '../../src/routes/index.js';
import { createAssigner } from '../support/accountFactories.js';
import { createLeague, createMembership, createUser } from '../support/factories.js';
import { revokeOfficial } from '../support/payFactories.js';
import { setUpTestServer } from '../support/testServer.js';
import { assignerRequests } from './assignerRequests.js';
import { createFixture, type Fixture, hashTables } from './fixture.js';
import { accountRequests, ownerRequests, publicRequests } from './personalRequests.js';
import { getRoute, sendRequest } from './requests.js';
import { sendAsAuthorizedUser, validRequests } from './validRequests.js';

const server = setUpTestServer();
let sharedFixture: Fixture;

beforeAll(async () => {
    sharedFixture = await createFixture(server);
});

async function createOtherOfficial({ orgId }: Fixture) {
    const user = await createUser(server);
    await createMembership(server, orgId, user);
    return user;
}

async function createOtherAssigner() {
    const { assigner, orgId } = await createLeague(server);
    // With a second assigner, this one may delete their account.
    await createAssigner(server, orgId);
    return assigner;
}

async function createRevokedMember({ orgId }: Fixture) {
    const user = await createUser(server);
    await createMembership(server, orgId, user, { role: 'official', status: 'revoked' });
    await createMembership(server, orgId, user, { role: 'assigner', status: 'revoked' });
    return user;
}

const NOT_FOUND = [404, 'not_found'];
const CALLERS = [
    { name: 'a signed-in stranger', createCaller: () => createUser(server), refusal: NOT_FOUND },
    { name: 'another organization’s assigner', createCaller: createOtherAssigner, refusal: NOT_FOUND },
    { name: 'another official', createCaller: createOtherOfficial, refusal: [403, 'role_required'] },
    { name: 'a revoked member', createCaller: createRevokedMember, refusal: [403, 'membership_revoked'] },
];

function sendValidRequest(client, operationId, fixture = sharedFixture) {
    return sendRequest(client, operationId, validRequests[operationId](fixture));
}

/** The status and code of a refusal. acceptAssignments answers 200 and reports a code per item. */
function getRefusal({ status, body }) {
    const itemCode = body.refused?.[0]?.code;
    return itemCode ? [STATUS_BY_ERROR_CODE[itemCode], itemCode] : [status, body.code];
}

async function expectRefusal(client, operationId, expectedRefusal, fixture = sharedFixture) {
    const expectedHashes = await hashTables(server);
    const response = await sendValidRequest(client, operationId, fixture);
    expect(getRefusal(response)).toEqual(expectedRefusal);
    expect(await hashTables(server)).toEqual(expectedHashes);
}

describe('the request tables', () => {
    it('cover every route once', () => {
        const coveredIds = [publicRequests, accountRequests, ownerRequests, assignerRequests].flatMap(Object.keys);
        expect(coveredIds.sort()).toEqual(routes.map((route) => route.operationId).sort());
    });

    it.each(Object.keys(validRequests))('hold a request for %s that succeeds for the authorized user', async (operationId) => {
        const fixture = getRoute(operationId).method === 'get' ? sharedFixture : await createFixture(server);
        const response = await sendAsAuthorizedUser(fixture, operationId);
        expect(response.ok, response.text).toBe(true);
    });
});

describe('hashTables', () => {
    it('detects an updated row', async () => {
        const user = await createUser(server);
        const previousHashes = await hashTables(server);
        await user.api.patch('/me').send({ notifications_enabled: false }).expect(200);
        expect(await hashTables(server)).not.toEqual(previousHashes);
    });
});

describe('a signed-out stranger', () => {
    it.each(Object.keys(publicRequests))('may call %s', async (operationId) => {
        const response = await sendValidRequest(server.createClient(), operationId);
        expect(response.ok, response.text).toBe(true);
    });

    it.each([accountRequests, ownerRequests, assignerRequests].flatMap(Object.keys))('gets 401 from %s', async (operationId) => {
        await expectRefusal(server.createClient(), operationId, [401, 'unauthenticated']);
    });
});

describe.each(CALLERS)('$name', ({ createCaller, refusal }) => {
    it.each(Object.keys(assignerRequests))(`gets ${refusal.join(' ')} from %s`, async (operationId) => {
        const caller = await createCaller(sharedFixture);
        await expectRefusal(caller.api, operationId, refusal);
    });

    it.each(Object.keys(ownerRequests))('gets 404 not_found from %s', async (operationId) => {
        const caller = await createCaller(sharedFixture);
        await expectRefusal(caller.api, operationId, NOT_FOUND);
    });

    it.each(Object.keys(accountRequests))('gets none of the official’s records from %s', async (operationId) => {
        const { official, futureGame, workedGame, issuedStub, draft, block } = sharedFixture;
        const caller = await createCaller(sharedFixture);
        const response = await sendValidRequest(caller.api, operationId);
        const privateValues = [official.id, official.email, futureGame.id, workedGame.id, issuedStub.id, draft.id, block.id];
        expect(response.ok, response.text).toBe(true);
        expect(privateValues.filter((value) => response.text.includes(value))).toEqual([]);
    });
});

describe('a revoked official', () => {
    let fixture: Fixture;

    beforeAll(async () => {
        fixture = await createFixture(server);
        await revokeOfficial(fixture);
    });

    it.each(['acceptAssignment', 'acceptAssignments', 'declineAssignment', 'getStub'])(
        'gets 403 membership_revoked from %s for their own record',
        async (operationId) => {
            await expectRefusal(fixture.official.api, operationId, [403, 'membership_revoked'], fixture);
        }
    );

    it.each(['getSync', 'listOwnStubs', 'getCalendarFeed'])('gets no former game or stub from %s', async (operationId) => {
        const response = await sendValidRequest(fixture.official.api, operationId, fixture).expect(200);
        expect(response.text).not.toContain(fixture.workedGame.venue_name);
        expect(response.text).not.toContain(fixture.issuedStub.id);
    });
});
