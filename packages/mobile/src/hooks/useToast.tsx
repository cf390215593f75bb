import { useIsFocused } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/common/AppText';
import type { Action } from '../components/common/Notice';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../styles/theme';
import { typography } from '../styles/typography';
import { useKeyboardHeight } from './useKeyboardHeight';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10_000;
const MAX_SHORT_MESSAGE_LENGTH = 60;
const MAX_LINE_COUNT = 5;
const TAB_BAR_HEIGHT = 64;

type ShowToast = (message: string, action?: Action) => void;

interface Toast {
    id: number;
    message: string;
    action?: Action;
}

const ToastContext = createContext<ShowToast | null>(null);
const FooterHeightContext = createContext<((height: number) => void) | null>(null);

/** The height that the keyboard or the system's bar covers at the bottom of the window. */
function useCoveredHeight(): number {
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    return Platform.OS === 'android' ? keyboardHeight + insets.bottom : Math.max(keyboardHeight, insets.bottom);
}

interface ToastViewProps {
    toast: Toast;
    bottom: number;
    onDismiss: () => void;
}

function ToastView({ toast: { message, action }, bottom, onDismiss }: ToastViewProps): ReactElement {
    const isLong = message.length > MAX_SHORT_MESSAGE_LENGTH;

    return (
        <Snackbar
            visible
            duration={action || isLong ? LONG_DURATION_MS : SHORT_DURATION_MS}
            action={action && { ...action, labelStyle: typography.bodyStrong }}
            onDismiss={onDismiss}
            onIconPress={isLong ? onDismiss : undefined}
            iconAccessibilityLabel="Dismiss"
            wrapperStyle={[styles.wrapper, { paddingBottom: 0, bottom }]}
            style={styles.toast}
        >
            <AppText variant="secondaryMedium" color="inverseOnSurface" numberOfLines={MAX_LINE_COUNT} maxFontSizeMultiplier={1.4}>
                {message}
            </AppText>
        </Snackbar>
    );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
    const coveredHeight = useCoveredHeight();
    const [footerHeight, setFooterHeight] = useState(0);
    const [toast, setToast] = useState<Toast | null>(null);
    const showToast = useCallback<ShowToast>((message, action) => {
        setToast((previous) => ({ id: (previous?.id ?? 0) + 1, message, action }));
        // The snackbar is a live region, which only Android announces.
        if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    }, []);

    return (
        <ToastContext value={showToast}>
            <FooterHeightContext value={setFooterHeight}>{children}</FooterHeightContext>
            {toast && (
                <ToastView
                    key={toast.id}
                    toast={toast}
                    bottom={coveredHeight + Math.max(footerHeight, TAB_BAR_HEIGHT) + spacing.xs}
                    onDismiss={() => setToast((current) => (current === toast ? null : current))}
                />
            )}
        </ToastContext>
    );
}

export function useToast(): ShowToast {
    const showToast = use(ToastContext);
    if (!showToast) throw new Error('useToast must be called inside ToastProvider');
    return showToast;
}

/** Keeps toasts above a footer of `height` while its screen is focused. */
export function useToastClearance(height: number, isAboveTabBar: boolean): void {
    const setFooterHeight = use(FooterHeightContext);
    const isFocused = useIsFocused();

    useEffect(() => {
        if (!isFocused) return;
        setFooterHeight?.(height + (isAboveTabBar ? TAB_BAR_HEIGHT : 0));
        return () => setFooterHeight?.(0);
    }, [height, isAboveTabBar, isFocused, setFooterHeight]);
}

const styles = StyleSheet.create({
    wrapper: { maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
    toast: { marginHorizontal: spacing.lg, borderRadius: radius.control },
});
