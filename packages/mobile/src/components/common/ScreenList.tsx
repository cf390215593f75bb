import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { layout } from '../../styles/layout';
import { MAX_CONTENT_WIDTH, spacing } from '../../styles/theme';
import { FAB_CLEARANCE } from './Fab';
import { loadNextPage, NextPageState, type PagedQueryStatus } from './NextPageState';
import { QueryState } from './QueryState';
import { ScrollViewport } from './ScrollViewport';

interface ScreenListProps<Item> extends Pick<FlashListProps<Item>, 'renderItem' | 'keyExtractor' | 'getItemType' | 'extraData'> {
    /** Undefined while `query` has no data. */
    items: Item[] | undefined;
    /** Supplies the loading and error states, and the next page. */
    query?: PagedQueryStatus;
    /** Shown above the items, spaced evenly. */
    header?: ReactNode;
    /** Shown beneath the items of a list that `query` does not page. */
    footer?: ReactElement;
    empty?: ReactElement;
    hasFab?: boolean;
    isRefreshable?: boolean;
}

/** A virtualized list with pull-to-refresh, paging, and its loading, error and empty states. */
export function ScreenList<Item>(props: ScreenListProps<Item>): ReactElement {
    const { items, query, header, footer, empty, hasFab, isRefreshable = true, ...listProps } = props;
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl();
    const listRef = useRef<FlashListRef<Item>>(null);
    const paddingBottom = (hasFab ? FAB_CLEARANCE : spacing.lg) + insets.bottom;

    function scrollBy(distance: number): void {
        const list = listRef.current;
        list?.scrollToOffset({ offset: list.getAbsoluteLastScrollOffset() + distance, animated: true });
    }

    return (
        <ScrollViewport style={styles.container} onScrollBy={scrollBy}>
            <FlashList
                ref={listRef}
                {...listProps}
                data={items}
                ListHeaderComponent={<View style={header ? [layout.stack, styles.header] : undefined}>{header}</View>}
                ListEmptyComponent={!items && query ? <QueryState query={query} /> : empty}
                ListFooterComponent={items && query ? <NextPageState query={query} /> : footer}
                onEndReached={() => loadNextPage(query)}
                onEndReachedThreshold={1}
                refreshControl={isRefreshable ? refreshControl : undefined}
                maintainVisibleContentPosition={{ disabled: true }}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom }}
            />
        </ScrollViewport>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    header: { paddingBottom: spacing.md },
});
