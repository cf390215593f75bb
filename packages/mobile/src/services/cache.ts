import AsyncStorage from '@react-native-async-storage/async-storage';

/** Increment when the shape of a cached value changes; caches of other versions are dropped. */
const CACHE_FORMAT_VERSION = 1;
const KEY_PREFIX = 'cache/';
// Android cannot read back a value over about 2 MB. A UTF-16 code unit takes at most 3 bytes.
const MAX_CHUNK_LENGTH = 300_000;

type CacheName = 'sync' | 'syncedAt' | 'dashboard';

interface CacheHeader {
    version: number;
    userId: string;
    chunkCount: number;
    /** Detects a write that was interrupted between chunks. */
    textLength: number;
}

function getChunkKey(name: CacheName, index: number): string {
    return `${KEY_PREFIX}${name}/${index}`;
}

function splitText(text: string): string[] {
    const chunks: string[] = [];
    for (let start = 0; start < text.length;) {
        const splitsSurrogatePair = (text.codePointAt(start + MAX_CHUNK_LENGTH - 1) ?? 0) > 0xffff;
        const end = start + MAX_CHUNK_LENGTH + (splitsSurrogatePair ? 1 : 0);
        chunks.push(text.slice(start, end));
        start = end;
    }
    return chunks;
}

/** A failed write is ignored: its only effect is that the next offline start has older data or none. */
export async function writeCache(name: CacheName, userId: string, value: unknown): Promise<void> {
    const text = JSON.stringify(value);
    const chunks = splitText(text);
    const header: CacheHeader = { version: CACHE_FORMAT_VERSION, userId, chunkCount: chunks.length, textLength: text.length };
    const entries = chunks.map((chunk, index): [string, string] => [getChunkKey(name, index), chunk]);
    await AsyncStorage.multiSet([...entries, [KEY_PREFIX + name, JSON.stringify(header)]]).catch(() => undefined);
}

/** Returns null if the value is missing or unreadable, or belongs to another user or format version. */
export async function readCache<Value>(name: CacheName, userId: string): Promise<Value | null> {
    try {
        const header: CacheHeader | null = JSON.parse((await AsyncStorage.getItem(KEY_PREFIX + name)) ?? 'null');
        if (header?.version !== CACHE_FORMAT_VERSION || header.userId !== userId) return null;
        const entries = await AsyncStorage.multiGet(
            Array.from({ length: header.chunkCount }, (_, index) => getChunkKey(name, index))
        );
        const text = entries.map(([, chunk]) => chunk).join('');
        return text.length === header.textLength ? JSON.parse(text) : null;
    } catch {
        return null;
    }
}

async function removeKeys(prefix: string): Promise<void> {
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}

export function clearCache(): Promise<void> {
    return removeKeys(KEY_PREFIX);
}

export function clearCachedDashboard(): Promise<void> {
    return removeKeys(`${KEY_PREFIX}dashboard`);
}
