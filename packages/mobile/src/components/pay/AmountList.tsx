import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { createSectionRows } from '../../utils/listRows';
import { ScreenList } from '../common';
import { type AmountItem, AmountRow } from './AmountRow';

interface AmountListProps extends Pick<ComponentProps<typeof ScreenList>, 'query' | 'header' | 'footer' | 'empty'> {
    /** Sorted by section. Undefined while `query` has no data. */
    items: AmountItem[] | undefined;
}

/** A virtualized list of amounts, with one card per section. */
export function AmountList({ items, ...listProps }: AmountListProps): ReactElement {
    const rows = useMemo(
        () =>
            items &&
            createSectionRows(
                items,
                (item) => item.section,
                (item) => item.id
            ),
        [items]
    );
    return (
        <ScreenList
            {...listProps}
            items={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item }) => <AmountRow row={item} />}
        />
    );
}
