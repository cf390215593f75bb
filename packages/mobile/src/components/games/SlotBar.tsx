import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AssignmentStatus } from '../../state/api/endpoints.generated';
import { radius, useAppTheme } from '../../styles/theme';
import { MARK_COLORS_BY_STATUS } from './slotStatus';

interface SlotBarProps {
    segments: { status: AssignmentStatus; slotCount: number }[];
}

/** Decorative: the text beside it gives the same counts. Without segments it is an empty track. */
export function SlotBar({ segments }: SlotBarProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View aria-hidden style={[styles.bar, segments.length === 0 && { backgroundColor: colors.headerControl }]}>
            {segments.map(({ status, slotCount }, index) => (
                <View
                    key={index}
                    style={[styles.segment, { flexGrow: slotCount, backgroundColor: colors[MARK_COLORS_BY_STATUS[status]] }]}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', gap: 3, height: 6, borderRadius: radius.pill },
    segment: { minWidth: 6, borderRadius: radius.pill },
});
