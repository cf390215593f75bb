import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { devicePushService } from '../../src/services/device/devicePushService';

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    PermissionStatus: { GRANTED: 'granted' },
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

const mocks = jest.mocked(Notifications);

function setPermission(status: string, canAskAgain = status === 'undetermined') {
    mocks.getPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted', canAskAgain });
}

function setLaunchNotification(data: unknown) {
    mocks.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
}

beforeEach(() => jest.clearAllMocks());

describe('register', () => {
    it('returns the device token once the user grants permission', async () => {
        setPermission('undetermined');
        mocks.requestPermissionsAsync.mockResolvedValue({ granted: true });
        expect(await devicePushService.register()).toBe('device-token');
    });

    it('returns null when permission is refused', async () => {
        setPermission('denied');
        expect(await devicePushService.register()).toBeNull();
    });

    it('does not ask again after a refusal', async () => {
        setPermission('denied');
        await devicePushService.register();
        expect(mocks.requestPermissionsAsync).not.toHaveBeenCalled();
    });

    it('asks on Android 13, which reports a denial before the first prompt', async () => {
        setPermission('denied', true);
        mocks.requestPermissionsAsync.mockResolvedValue({ granted: true });
        expect(await devicePushService.register()).toBe('device-token');
    });

    it('asks only once although Android would show a second prompt', async () => {
        setPermission('denied', true);
        mocks.requestPermissionsAsync.mockResolvedValue({ granted: false });
        await devicePushService.register();
        await devicePushService.register();
        expect(mocks.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    });

    it('creates the notification channel on Android only', async () => {
        setPermission('granted');
        await devicePushService.register();
        const channelIds = mocks.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
        expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
    });
});

describe('onOpen', () => {
    it('reports the notification that launched the app', () => {
        const target = { screen: 'assignment', org_id: 'org-1', id: 'assignment-1' };
        const handler = jest.fn();
        setLaunchNotification(target);
        devicePushService.onOpen(handler);
        expect(handler).toHaveBeenCalledWith(target);
    });

    it('ignores a notification without a target', () => {
        const handler = jest.fn();
        setLaunchNotification({});
        devicePushService.onOpen(handler);
        expect(handler).not.toHaveBeenCalled();
    });
});
