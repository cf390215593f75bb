import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { ScreenScroll } from '../common';

/** The scrolling content of the two sign-in screens, which have wider margins than the others. */
export function AuthContent({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScreenScroll>
            <View style={styles.content}>{children}</View>
        </ScreenScroll>
    );
}

const styles = StyleSheet.create({
    content: { gap: spacing.lg, paddingTop: spacing.md, paddingHorizontal: spacing.sm },
});
