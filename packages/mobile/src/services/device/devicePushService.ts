import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushService, PushTarget } from '../types';

const ANDROID_CHANNEL_ID = 'default';
const PERMISSION_REQUESTED_KEY = 'isPushPermissionRequested';

function isPushTarget(data: unknown): data is PushTarget {
    return typeof data === 'object' && data !== null && 'screen' in data && 'org_id' in data;
}

function readTarget({ request }: Notifications.Notification): PushTarget | null {
    return isPushTarget(request.content.data) ? request.content.data : null;
}

/** Android 13 reports "denied" before its first prompt too, so the app records that it has shown the prompt. */
async function requestPermissionOnce(): Promise<boolean> {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return true;
    if (!canAskAgain || (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY))) return false;

    await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
    return (await Notifications.requestPermissionsAsync()).granted;
}

export const devicePushService: PushService = {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',

    async register() {
        // Android 13 shows its permission prompt only once a channel exists.
        if (Platform.OS === 'android') {
            await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
                name: 'Games and pay',
                importance: Notifications.AndroidImportance.HIGH,
            });
        }
        if (!(await requestPermissionOnce())) return null;
        return (await Notifications.getDevicePushTokenAsync()).data;
    },

    onReceive(handler) {
        // The open app shows its own toast, so the system only adds the push to its list.
        Notifications.setNotificationHandler({
            handleNotification: async () => ({
                shouldShowBanner: false,
                shouldShowList: true,
                shouldPlaySound: false,
                shouldSetBadge: false,
            }),
        });
        const subscription = Notifications.addNotificationReceivedListener((notification) => {
            const { title, body } = notification.request.content;
            handler({ title: title ?? '', body: body ?? '', target: readTarget(notification) });
        });
        return () => subscription.remove();
    },

    onOpen(handler) {
        function handleResponse(response: Notifications.NotificationResponse | null): void {
            const target = response && readTarget(response.notification);
            if (!target) return;
            Notifications.clearLastNotificationResponse();
            handler(target);
        }
        handleResponse(Notifications.getLastNotificationResponse());
        const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
        return () => subscription.remove();
    },

    onTokenChange(handler) {
        const subscription = Notifications.addPushTokenListener((token) => handler(token.data));
        return () => subscription.remove();
    },
};
