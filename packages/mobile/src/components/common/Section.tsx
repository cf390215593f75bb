import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
    return (
        <AppText variant="sectionLabel" role="heading" style={styles.label}>
            {children}
        </AppText>
    );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <View>
            <SectionLabel>{title}</SectionLabel>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    label: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
