import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useToastClearance } from '../../hooks/useToast';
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
    const isAboveKeyboard = useKeyboardHeight() > 0;
    const paddingBottom = spacing.md + (isAboveKeyboard || isAboveTabBar ? 0 : insets.bottom);
    const [contentHeight, setContentHeight] = useState(0);
    useToastClearance(contentHeight + 2 * spacing.md, isAboveTabBar);
    return (
        <View style={[styles.footer, { paddingBottom, backgroundColor: colors.surface, borderColor: colors.divider }]}>
            <View
                onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
                style={[layout.column, styles.footerContent]}
            >
                {children}
            </View>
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

const styles = StyleSheet.create({
    footer: { paddingTop: spacing.md, borderTopWidth: 1 },
    footerContent: { gap: spacing.sm },
});
