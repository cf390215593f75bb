import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { idSchema } from '../../src/schemas/common.schema.js';
import { setUpTestServer } from '../support/testServer.js';
import { createFixture, type Fixture, hashTables } from './fixture.js';
import { getField, getRoute, listFieldPaths, replaceField } from './requests.js';
import { sendAsAuthorizedUser, validRequests } from './validRequests.js';

const ID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const server = setUpTestServer();
let fixture: Fixture;
let foreignFixture: Fixture;

beforeAll(async () => {
    fixture = await createFixture(server);
    foreignFixture = await createFixture(server);
});

/** The ids by which a request refers to existing records. access.test.ts covers org_id and the id in the path. */
const REFERENCE_PATHS = {
    acceptAssignments: ['body.assignments.0.id'],
    updateMembership: ['body.qualified_role_ids.0'],
    updateMemberships: ['body.membership_ids.0', 'body.qualified_role_ids.0'],
    previewOverlaps: ['query.game_id', 'query.user_ids'],
    createGame: ['body.slots.0.officiating_role_id', 'body.slots.0.user_id'],
    updateGame: ['body.slots.0.assignment_id', 'body.slots.0.officiating_role_id', 'body.slots.0.user_id'],
    cancelGames: ['body.game_ids.0'],
    assignSlot: ['body.user_id'],
    importGames: ['body.options.default_crew_role_ids.0', 'body.options.league_templates.0.crew_role_ids.0'],
    createLeagueTemplate: ['body.crew_role_ids.0', 'body.crew_role_ids.1', 'body.rates.0.officiating_role_id'],
    updateLeagueTemplate: ['body.crew_role_ids.0', 'body.crew_role_ids.1', 'body.rates.0.officiating_role_id'],
    listOfficialCandidates: ['query.officiating_role_id', 'query.game_id', 'query.crew_user_ids', 'query.user_id'],
    applyAssignmentProposal: ['body.proposals.0.assignment_id', 'body.proposals.0.user_id'],
    completeGame: ['body.worked_assignment_ids.0', 'body.substitutes.0.assignment_id', 'body.substitutes.0.user_id'],
    completeGames: [
        'body.games.0.game_id',
        'body.games.0.worked_assignment_ids.0',
        'body.games.0.substitutes.0.assignment_id',
        'body.games.0.substitutes.0.user_id',
    ],
    confirmAssignments: ['body.assignment_ids.0'],
    listStubs: ['query.user_id'],
    previewStub: ['query.user_id'],
    createStub: ['body.user_id', 'body.lines.0.assignment_id'],
    updateStub: ['body.lines.0.assignment_id'],
    issuePayRun: ['body.stubs.0.id'],
};
const REFERENCES = Object.entries(REFERENCE_PATHS).flatMap(([operationId, paths]) => paths.map((path) => [operationId, path]));
const WRITE_REFERENCES = REFERENCES.filter(([operationId]) => getRoute(operationId).method !== 'get');

/** The routes that take a client-chosen id for the new record. */
const CREATE_OPERATION_IDS = [
    'createOrganization',
    'createAvailabilityBlock',
    'createOfficiatingRole',
    'createGame',
    'createLeagueTemplate',
    'createStub',
];

function getForeignId(operationId, path) {
    return getField(validRequests[operationId](foreignFixture), path);
}

/** Sends the valid request with `id` at `path`, and returns the response with its ids masked. */
async function sendWithId(operationId, path, id) {
    const response = await sendAsAuthorizedUser(fixture, operationId, replaceField(validRequests[operationId](fixture), path, id));
    return { status: response.status, text: response.text.replaceAll(ID_PATTERN, '<id>') };
}

describe('an id of another organization', () => {
    it('is tested in every id field of the valid requests', () => {
        const idFields = Object.entries(validRequests).flatMap(([operationId, buildRequest]) => {
            const request = buildRequest(fixture);
            return listFieldPaths(request)
                .filter((path) => idSchema.safeParse(getField(request, path)).success)
                .filter((path) => path !== 'params.id' && !path.endsWith('.org_id'))
                .map((path) => [operationId, path]);
        });
        const testedFields = [...REFERENCES, ...CREATE_OPERATION_IDS.map((operationId) => [operationId, 'body.id'])];
        expect(testedFields.sort()).toEqual(idFields.sort());
    });

    it.each(WRITE_REFERENCES)('changes nothing in %s at %s', async (operationId, path) => {
        const expectedHashes = await hashTables(server);
        await sendWithId(operationId, path, getForeignId(operationId, path));
        expect(await hashTables(server)).toEqual(expectedHashes);
    });

    it.each(REFERENCES)('is answered like an unknown id by %s at %s', async (operationId, path) => {
        const response = await sendWithId(operationId, path, getForeignId(operationId, path));
        expect(response.status).toBeLessThan(500);
        expect(response).toEqual(await sendWithId(operationId, path, randomUUID()));
    });

    it.each(CREATE_OPERATION_IDS)('gets 404 from %s as the id of the new record', async (operationId) => {
        const foreignRecord = await sendAsAuthorizedUser(await createFixture(server), operationId).expect(201);
        const expectedHashes = await hashTables(server);
        const response = await sendWithId(operationId, 'body.id', foreignRecord.body.id);
        expect(response.status).toBe(404);
        expect(await hashTables(server)).toEqual(expectedHashes);
    });
});
