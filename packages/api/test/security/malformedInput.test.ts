import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { routes } from '../../src/routes/index.js';
import { setUpTestServer } from '../support/testServer.js';
import { generateInvalidValues, getExtremeValues } from './arbitraries.js';
import { createFixture, type Fixture } from './fixture.js';
import { getField, getRoute, listFieldPaths, replaceField } from './requests.js';
import { sendAsAuthorizedUser, validRequests } from './validRequests.js';

const SEED = 20270314;
const RUNS_PER_FIELD = 2;

const server = setUpTestServer();
let sharedFixture: Fixture;

beforeAll(async () => {
    sharedFixture = await createFixture(server);
});

function listOperationIds(predicate) {
    return routes.filter(predicate).map((route) => route.operationId);
}

/** The fields of the valid request, and the optional ones of the route's schemas that it omits. */
function listInputPaths(operationId, request) {
    const declaredPaths = ['query', 'body'].flatMap((part) => {
        const schema = getRoute(operationId)[part];
        return schema instanceof z.ZodObject ? Object.keys(schema.shape).map((name) => `${part}.${name}`) : [];
    });
    return [...new Set([...listFieldPaths(request), ...declaredPaths])].filter((path) => path !== 'body.file');
}

/** An error may name the field itself, an element of it, or the union that contains it. */
function isFieldReported(errorBody, path) {
    const fieldName = `${path.replace(/^\w+\./, '')}.`;
    const reportedNames = errorBody.details?.fields?.map(({ field }) => `${field}.`) ?? [];
    return reportedNames.some((name) => name.startsWith(fieldName) || fieldName.startsWith(name));
}

function sendWithValue(fixture, operationId, path, value) {
    return sendAsAuthorizedUser(fixture, operationId, replaceField(validRequests[operationId](fixture), path, value));
}

async function expectFieldError(operationId, path, value) {
    const response = await sendWithValue(sharedFixture, operationId, path, value);
    const description = `${path} = ${JSON.stringify(value)} got ${response.text.slice(0, 300)}`;
    expect(response.status, description).toBe(400);
    expect(isFieldReported(response.body, path), description).toBe(true);
}

describe.each(listOperationIds((route) => route.params || route.query || route.body))('%s', (operationId) => {
    it('returns 400 with the name of the field for each malformed value', async () => {
        const request = validRequests[operationId](sharedFixture);
        for (const [index, path] of listInputPaths(operationId, request).entries()) {
            const property = fc.asyncProperty(generateInvalidValues(path, getField(request, path)), async (values) => {
                await Promise.all(values.map((value) => expectFieldError(operationId, path, value)));
            });
            await fc.assert(property, { seed: SEED + index, numRuns: RUNS_PER_FIELD, endOnFailure: true });
        }
    });

    it('returns no 5xx for values at the limits of each field’s type', async () => {
        const { method, body } = getRoute(operationId);
        const fixture = method === 'get' || !body ? sharedFixture : await createFixture(server);
        const request = validRequests[operationId](fixture);
        for (const path of listFieldPaths(request)) {
            for (const value of getExtremeValues(getField(request, path))) {
                const response = await sendWithValue(fixture, operationId, path, value);
                expect(response.status, `${path} = ${JSON.stringify(value)}`).toBeLessThan(500);
            }
        }
    });
});

describe.each(listOperationIds((route) => route.body && !route.readMultipartBody))('the JSON body of %s', (operationId) => {
    it.each(['{"name":', '[]'])('gets 400 if it is %s', async (text) => {
        const request = { ...validRequests[operationId](sharedFixture), body: undefined };
        const response = await sendAsAuthorizedUser(sharedFixture, operationId, request).type('json').send(text).expect(400);
        expect(response.body.details.fields).toMatchObject([{ field: 'body' }]);
    });
});

describe.each(listOperationIds((route) => route.readMultipartBody))('the file of %s', (operationId) => {
    it('gets 422 if it holds random bytes', async () => {
        const signature = fc.constantFrom('', 'PK\x03\x04');
        const property = fc.asyncProperty(signature, fc.uint8Array({ minLength: 1, maxLength: 500 }), async (prefix, bytes) => {
            await sendWithValue(sharedFixture, operationId, 'file', Buffer.concat([Buffer.from(prefix), bytes])).expect(422);
        });
        await fc.assert(property, { seed: SEED, numRuns: 20 });
    });
});
