import { type ReactElement, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { ScrollViewport } from './ScrollViewport';

interface ScreenScrollProps {
    children: ReactNode;
    /** Adds pull-to-refresh. */
    isRefreshable?: boolean;
}

/** Short content that scrolls, spaced evenly. For a list that can grow long, use ScreenList. */
export function ScreenScroll({ children, isRefreshable }: ScreenScrollProps): ReactElement {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl();
    const scrollViewRef = useRef<ScrollView>(null);
    const offsetRef = useRef(0);

    return (
        <ScrollViewport
            style={layout.fill}
            onScrollBy={(distance) => scrollViewRef.current?.scrollTo({ y: offsetRef.current + distance })}
        >
            <ScrollView
                ref={scrollViewRef}
                onScroll={({ nativeEvent }) => {
                    offsetRef.current = nativeEvent.contentOffset.y;
                }}
                scrollEventThrottle={16}
                keyboardShouldPersistTaps="handled"
                refreshControl={isRefreshable ? refreshControl : undefined}
                contentContainerStyle={[layout.column, styles.content, { paddingBottom: spacing.lg + insets.bottom }]}
            >
                {children}
            </ScrollView>
        </ScrollViewport>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
});
