import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { type ListRenderItem, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { loadNextPage, NextPageState, type PagedQueryStatus } from './NextPageState';
import { QueryState } from './QueryState';
import { SheetFrame, type SheetProps, SheetTitle } from './Sheet';

const SNAP_POINTS = ['88%'];

interface ListSheetProps<Item> extends Omit<SheetProps, 'children'> {
    /** Undefined while `query` has no data. */
    items: Item[] | undefined;
    query?: PagedQueryStatus;
    renderItem: ListRenderItem<Item>;
    keyExtractor: (item: Item) => string;
    /** Fixed above the list, such as a search field. */
    header?: ReactNode;
    /** Fixed beneath the list. */
    footer?: ReactNode;
    empty?: ReactElement;
}

/** A tall bottom sheet with a virtualized list, open while it is mounted. */
export function ListSheet<Item>(props: ListSheetProps<Item>): ReactElement {
    const { title, subtitle, onClose, items, query, header, footer, empty, ...listProps } = props;
    const insets = useSafeAreaInsets();
    return (
        <SheetFrame onClose={onClose} snapPoints={SNAP_POINTS}>
            <View style={[layout.column, layout.stack, styles.header]}>
                <SheetTitle title={title} subtitle={subtitle} />
                {header}
            </View>
            <BottomSheetFlatList
                {...listProps}
                data={items}
                ListEmptyComponent={!items && query ? <QueryState query={query} /> : empty}
                ListFooterComponent={items && query ? <NextPageState query={query} /> : null}
                onEndReached={() => loadNextPage(query)}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={layout.column}
            />
            <View style={[layout.column, styles.footer, { paddingBottom: spacing.md + insets.bottom }]}>{footer}</View>
        </SheetFrame>
    );
}

const styles = StyleSheet.create({
    header: { paddingBottom: spacing.sm },
    footer: { paddingTop: spacing.sm },
});
