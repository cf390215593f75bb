import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radius, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface HeaderPillProps {
    label: string;
    /** Says what the pill changes, such as "Period: Apr 1 – 15". */
    accessibilityLabel: string;
    /** Marks that something in the pill's sheet needs attention. */
    hasDot?: boolean;
    onPress: () => void;
}

/** A control on the header that opens a sheet of choices. */
export function HeaderPill({ label, accessibilityLabel, hasDot, onPress }: HeaderPillProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
            <View style={[styles.pill, { backgroundColor: colors.headerControl, borderColor: colors.headerOutline }]}>
                {hasDot && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
                <AppText
                    variant="secondaryStrong"
                    color="onHeader"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={layout.shrink}
                >
                    {label}
                </AppText>
                <Icon name="chevron-down" size={16} color="onHeader" />
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: 32,
        paddingLeft: spacing.md,
        paddingRight: 10,
        borderWidth: 1,
        borderRadius: radius.pill,
    },
    dot: { width: 8, height: 8, borderRadius: 4 },
});
