import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, spacing, useAppTheme } from '../../styles/theme';
import { formatNumber } from '../../utils/text';
import { AppText } from './AppText';

interface HeaderCount {
    label: string;
    /** Undefined while it is loading. */
    value: number | undefined;
    markColor?: ColorName;
}

/** A row of labelled counts on the header. */
export function HeaderCounts({ counts }: { counts: HeaderCount[] }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.row}>
            {counts.map(({ label, value, markColor }) => (
                <View key={label} accessible aria-label={`${label}: ${value ?? 'loading'}`} style={styles.count}>
                    <AppText variant="title" color="onHeader" style={styles.value}>
                        {value === undefined ? '–' : formatNumber(value)}
                    </AppText>
                    <View style={styles.legend}>
                        {markColor && <View style={[styles.mark, { backgroundColor: colors[markColor] }]} />}
                        <AppText variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={1.3} style={styles.label}>
                            {label}
                        </AppText>
                    </View>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    count: { flexGrow: 1 },
    value: { paddingRight: spacing.md },
    legend: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    mark: { width: 7, height: 7, borderRadius: 4 },
    label: { fontSize: 11 },
});
