import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createGorushPushService } from '../../src/services/notifications/gorushPushService.js';
import { createGatewayResponder, GatewayMock } from '../support/gatewayMock.js';

const TARGET = { screen: 'game', org_id: 'org-id', id: 'game-id' } as const;
const COMMON_FIELDS = {
    tokens: ['token'],
    title: 'Title',
    message: 'Body',
    sound: 'default',
    priority: 'high',
    data: { body: TARGET },
};

let gateway: GatewayMock;

beforeEach(async () => {
    gateway = await new GatewayMock().start();
});

afterEach(() => gateway.stop());

function sendPush(platform: 'ios' | 'android' = 'ios', timeoutMs?: number) {
    const pushService = createGorushPushService(gateway.url, pino({ level: 'silent' }), timeoutMs);
    return pushService.send({ userId: 'user-id', token: 'token', platform }, { title: 'Title', body: 'Body', target: TARGET });
}

function createFailureResponder(error: string) {
    return createGatewayResponder(1, [{ type: 'failed-push', platform: 'ios', token: 't***n', message: 'Body', error }]);
}

describe('the request', () => {
    it('names the bundle id as the topic on iOS', async () => {
        await sendPush('ios');
        const notification = { ...COMMON_FIELDS, platform: 1, topic: 'com.whistlebook.app' };
        expect(gateway.requests).toEqual([{ method: 'POST', path: '/api/push', body: { notifications: [notification] } }]);
    });

    it('names the channel and no topic on Android', async () => {
        await sendPush('android');
        expect(gateway.getNotifications('token')).toEqual([
            { ...COMMON_FIELDS, platform: 2, android: { notification: { channel_id: 'default' } } },
        ]);
    });
});

describe('the result', () => {
    it('is delivered when the gateway counts the push and logs no failure', async () => {
        expect(await sendPush()).toBe('delivered');
    });

    it.each(['Unregistered', 'ExpiredToken', 'Requested entity was not found.'])(
        'is token_invalid for the error %s',
        async (error) => {
            gateway.respond = createFailureResponder(error);
            expect(await sendPush()).toBe('token_invalid');
        }
    );

    it.each([
        ['BadDeviceToken, which can mean a sandbox key', createFailureResponder('BadDeviceToken')],
        ['a platform that is not enabled', createGatewayResponder(0, [])],
        ['status 503', (response) => response.writeHead(503).end()],
        ['a body that is not JSON', (response) => response.end('<html>')],
        ['a dropped connection', (response) => response.destroy()],
    ])('is failed for %s', async (_description, responder) => {
        gateway.respond = responder;
        expect(await sendPush()).toBe('failed');
    });

    it('is failed when the gateway does not answer within the timeout', async () => {
        gateway.respond = () => undefined;
        expect(await sendPush('ios', 50)).toBe('failed');
    });
});
