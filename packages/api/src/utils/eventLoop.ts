import { setImmediate } from 'node:timers/promises';
import { splitIntoChunks } from './collections.js';

const CHUNK_SIZE = 500;

/** Like `items.map(transform)`, but yields to the event loop between chunks, so that other requests are answered. */
export async function mapInChunks<Item, Result>(items: Item[], transform: (item: Item) => Result): Promise<Result[]> {
    const results: Result[] = [];
    for (const chunk of splitIntoChunks(items, CHUNK_SIZE)) {
        results.push(...chunk.map((item) => transform(item)));
        await setImmediate();
    }
    return results;
}
