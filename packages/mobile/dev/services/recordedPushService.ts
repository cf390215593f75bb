import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { PushService, ReceivedPush } from '../../src/services/types';
import { STORAGE_KEYS } from './storageKeys';

const POLL_INTERVAL_MS = 1500;

/** Fires onReceive for each push that the dev server records for this run's token. */
export function createRecordedPushService(apiUrl: string): PushService {
    const token = `dev-${randomUUID()}`;
    let receivedCount = 0;

    async function fetchNewPushes(): Promise<ReceivedPush[]> {
        const params = { token, after: receivedCount };
        const response = await axios
            .get<ReceivedPush[]>(`${apiUrl}/dev/pushes`, { params, timeout: POLL_INTERVAL_MS })
            .catch(() => null);
        const pushes = response?.data ?? [];
        receivedCount = params.after + pushes.length;
        return pushes;
    }

    return {
        platform: Platform.OS === 'ios' ? 'ios' : 'android',
        register: async () => ((await AsyncStorage.getItem(STORAGE_KEYS.isPushRefused)) ? null : token),
        onReceive(handler) {
            const timer = setInterval(async () => (await fetchNewPushes()).forEach(handler), POLL_INTERVAL_MS);
            return () => clearInterval(timer);
        },
        // Recorded pushes appear only as toasts in the open app, and the token never changes.
        onOpen: () => () => undefined,
        onTokenChange: () => () => undefined,
    };
}
