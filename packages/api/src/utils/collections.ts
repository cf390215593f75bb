export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

export function indexBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item> {
    return new Map(items.map((item) => [getKey(item), item]));
}

export function sumBy<Item>(items: Item[], getValue: (item: Item) => number): number {
    return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function isUniqueBy<Item>(items: Item[], getKey: (item: Item) => unknown): boolean {
    return new Set(items.map(getKey)).size === items.length;
}

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
    const chunkCount = Math.ceil(items.length / chunkSize);
    return Array.from({ length: chunkCount }, (_, index) => items.slice(index * chunkSize, (index + 1) * chunkSize));
}
