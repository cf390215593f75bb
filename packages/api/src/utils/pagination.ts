import type { z } from 'zod';
import { createFieldError } from '../errors.js';

export interface Page<Item> {
    items: Item[];
    next_cursor: string | null;
}

/** Builds a page from a query that asked for `limit + 1` rows. The cursor holds the sort key of the last item. */
export function createPage<Item>(rows: Item[], limit: number, getSortKey: (item: Item) => unknown[]): Page<Item> {
    const items = rows.slice(0, limit);
    const lastItem = items.at(-1);
    const hasNextPage = rows.length > limit && lastItem !== undefined;
    return { items, next_cursor: hasNextPage ? Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') : null };
}

/** Returns the sort key held by `cursor`, or undefined for the first page. */
export function parseCursor<SortKey>(cursor: string | undefined, sortKeySchema: z.ZodType<SortKey>): SortKey | undefined {
    if (cursor === undefined) return undefined;
    try {
        return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
    } catch {
        throw createFieldError('cursor', 'This list is out of date. Pull down to load it again.');
    }
}
