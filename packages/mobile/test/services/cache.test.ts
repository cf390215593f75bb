import AsyncStorage from '@react-native-async-storage/async-storage';
import { clearCache, readCache, writeCache } from '../../src/services/cache';

const LARGE_VALUE = { notes: '⚽🏀'.repeat(500_000) };

async function getStoredValues() {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    return entries.map(([, value]) => value);
}

describe('cache', () => {
    it('reads back a value of several megabytes', async () => {
        await writeCache('sync', 'user-1', LARGE_VALUE);
        expect(await readCache('sync', 'user-1')).toEqual(LARGE_VALUE);
    });

    it('keeps each stored value under 1 MB', async () => {
        await writeCache('sync', 'user-1', LARGE_VALUE);
        const byteCounts = (await getStoredValues()).map((value) => Buffer.byteLength(value));
        expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
    });

    it('never splits a surrogate pair between two stored values', async () => {
        await writeCache('sync', 'user-1', '🏀'.repeat(400_000));
        expect((await getStoredValues()).filter((value) => !value.isWellFormed())).toEqual([]);
    });

    it('returns null for another user', async () => {
        await writeCache('sync', 'user-1', { games: [] });
        expect(await readCache('sync', 'user-2')).toBeNull();
    });

    it('returns null for another format version', async () => {
        await writeCache('sync', 'user-1', { games: [] });
        await AsyncStorage.mergeItem('cache/sync', JSON.stringify({ version: 0 }));
        expect(await readCache('sync', 'user-1')).toBeNull();
    });

    it('returns null when a chunk is missing', async () => {
        await writeCache('sync', 'user-1', LARGE_VALUE);
        await AsyncStorage.removeItem('cache/sync/1');
        expect(await readCache('sync', 'user-1')).toBeNull();
    });

    it('keeps the preferences when it is cleared', async () => {
        await AsyncStorage.setItem('preferences', '{}');
        await writeCache('sync', 'user-1', { games: [] });
        await clearCache();
        expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
    });
});
