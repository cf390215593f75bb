import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { layout } from '../../styles/layout';
import { spacing, useAppTheme } from '../../styles/theme';
import { OfflineNotice } from './OfflineNotice';

interface ScreenProps {
    header: ReactNode;
    children: ReactNode;
    /** The screen's main action, kept above the keyboard and the home indicator. */
    footer?: ReactNode;
}

function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
    const paddingBottom = spacing.md + (useIsKeyboardVisible() || isAboveTabBar ? 0 : insets.bottom);
    return (
        <View style={[styles.footer, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.divider }]}>
            <View style={[layout.column, styles.footerContent]}>{children}</View>
        </View>
    );
}

/** The frame of every screen: header, offline notice, content and footer. */
export function Screen({ header, children, footer }: ScreenProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.background }]}>
            {header}
            <OfflineNotice />
            <View style={layout.fill}>{children}</View>
            {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
        </KeyboardAvoidingView>
    );
}

interface ScreenScrollProps {
    children: ReactNode;
    /** Adds pull-to-refresh. */
    isRefreshable?: boolean;
}

/** Short content that scrolls, spaced evenly. For a list that can grow long, use ScreenList. */
export function ScreenScroll({ children, isRefreshable }: ScreenScrollProps): ReactElement {
    const insets = useSafeAreaInsets();
    const refreshControl = useRefreshControl();
    return (
        <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={isRefreshable ? refreshControl : undefined}
            contentContainerStyle={[layout.column, styles.scrollContent, { paddingBottom: spacing.lg + insets.bottom }]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    footer: { paddingTop: spacing.md, borderTopWidth: 1 },
    footerContent: { gap: spacing.sm },
    scrollContent: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.md },
});
