import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Notice';

interface EmptyStateProps {
    icon: IconName;
    title: string;
    message?: ReactNode;
    action?: Action;
    children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: EmptyStateProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.container}>
            <View style={[styles.iconCircle, { backgroundColor: colors.primaryContainer }]}>
                <Icon name={icon} size={48} color="onPrimaryContainer" />
            </View>
            <AppText variant="title" role="heading" style={layout.centeredText}>
                {title}
            </AppText>
            {message ? (
                <AppText color="secondaryText" style={[layout.centeredText, styles.message]}>
                    {message}
                </AppText>
            ) : null}
            {action && (
                <View style={styles.action}>
                    <Button label={action.label} onPress={action.onPress} />
                </View>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.md,
        paddingVertical: 48,
        paddingHorizontal: spacing.sm,
    },
    message: { maxWidth: 300 },
    action: { minWidth: 200, marginTop: spacing.sm },
    iconCircle: {
        width: 96,
        height: 96,
        borderRadius: 48,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.xs,
    },
});
