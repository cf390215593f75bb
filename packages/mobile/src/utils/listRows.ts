/** One row of a virtualized list with section labels. `isFirst` and `isLast` are relative to the section. */
export type SectionRow<Item> =
    { type: 'label'; key: string; label: string } | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

/** Inserts a label row wherever the label of consecutive `items` changes. */
export function createSectionRows<Item>(
    items: Item[],
    getLabel: (item: Item) => string,
    getKey: (item: Item) => string
): SectionRow<Item>[] {
    const labels = items.map(getLabel);
    return items.flatMap((item, index): SectionRow<Item>[] => {
        const label = labels[index] ?? '';
        const isFirst = label !== labels[index - 1];
        const itemRow = { type: 'item' as const, key: getKey(item), item, isFirst, isLast: label !== labels[index + 1] };
        return isFirst ? [{ type: 'label', key: `label-${itemRow.key}`, label }, itemRow] : [itemRow];
    });
}
