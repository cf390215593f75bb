import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { spacing, useAppTheme } from '../../styles/theme';
import { typography } from '../../styles/typography';
import type { IconName } from './Icon';

/** The space that a list leaves at its end, so that the button covers no row. */
export const FAB_CLEARANCE = 88;

interface FabProps {
    label: string;
    icon?: IconName;
    onPress: () => void;
}

export function Fab({ label, icon = 'plus', onPress }: FabProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <FAB
            icon={icon}
            label={label}
            onPress={onPress}
            color={colors.onAccent}
            labelMaxFontSizeMultiplier={1.4}
            theme={{ fonts: { labelLarge: typography.bodyStrong } }}
            style={[styles.fab, { backgroundColor: colors.accent }]}
        />
    );
}

const styles = StyleSheet.create({
    fab: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
});
