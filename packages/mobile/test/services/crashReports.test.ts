import { recordError } from '@react-native-firebase/crashlytics';
import { createCrashlyticsReporter } from '../../src/services/device/crashlyticsReporter';
import { api } from '../../src/state/api/endpoints.generated';
import { respondWithError, startMockServer } from '../support/mockServer';
import { createSignedInStore } from '../support/testStore';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: () => 'crashlytics', recordError: jest.fn() }));

const PRIVATE_TEXT = 'Dana Ortiz dana@example.com secret-token $45.00';
const PRIVATE_PATTERN = /Dana|example\.com|secret-token|45\.00|4500/;
const SESSION = { token: 'secret-token', userId: 'user-1' };

function describeError(error: Error) {
    return `${error.name} ${error.message} ${error.stack} ${JSON.stringify(error)}`;
}

async function sendFailingRequest(action) {
    const apiUrl = await startMockServer(respondWithError(500, 'internal_error'));
    const { store } = createSignedInStore(SESSION, { apiUrl, crashReporter: createCrashlyticsReporter() });
    await store.dispatch(action);
    return jest.mocked(recordError).mock.lastCall[1];
}

let uncaughtErrorHandler;

beforeEach(() => {
    uncaughtErrorHandler = jest.fn();
    let currentHandler = uncaughtErrorHandler;
    globalThis.ErrorUtils = { getGlobalHandler: () => currentHandler, setGlobalHandler: (handler) => (currentHandler = handler) };
});

describe('crash reports', () => {
    it('names an API failure by its route template', async () => {
        const report = await sendFailingRequest(api.endpoints.getGame.initiate({ id: '7c9e6679-7425-40de-944b-e07fc1f90ae7' }));
        expect(report.message).toBe('GET /games/:id');
    });

    it('holds no address, name, token or amount of a failed request', async () => {
        const inviteMemberRequest = { org_id: '4500', email: 'dana@example.com', name: 'Dana Ortiz', role: 'official' };
        const report = await sendFailingRequest(api.endpoints.inviteMember.initiate({ inviteMemberRequest }));
        expect(describeError(report)).not.toMatch(PRIVATE_PATTERN);
    });

    it('holds no message of a caught error', () => {
        createCrashlyticsReporter().recordError(new TypeError(PRIVATE_TEXT));
        expect(describeError(jest.mocked(recordError).mock.lastCall[1])).not.toMatch(PRIVATE_PATTERN);
    });

    it('holds no message of an uncaught error', () => {
        createCrashlyticsReporter();
        ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_TEXT), true);
        expect(describeError(uncaughtErrorHandler.mock.lastCall[0])).not.toMatch(PRIVATE_PATTERN);
    });

    it('keeps the stack frames of an uncaught error', () => {
        createCrashlyticsReporter();
        ErrorUtils.getGlobalHandler()(new TypeError(PRIVATE_TEXT), true);
        expect(uncaughtErrorHandler.mock.lastCall[0].stack).toContain('crashReports.test.ts');
    });
});
