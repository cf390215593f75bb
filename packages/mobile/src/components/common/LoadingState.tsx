import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { Card } from './Card';

const LINE_WIDTHS: DimensionValue[] = ['45%', '80%', '60%'];

/** Skeleton cards. */
export function LoadingState({ cardCount = 4 }: { cardCount?: number }): ReactElement {
    const { colors } = useAppTheme();
    const fillStyle = { backgroundColor: colors.primaryContainer };
    return (
        <View accessible role="progressbar" aria-label="Loading" style={layout.stack}>
            {Array.from({ length: cardCount }, (_, index) => (
                <Card key={index} style={styles.card}>
                    <View style={[styles.block, fillStyle]} />
                    <View style={styles.lines}>
                        {LINE_WIDTHS.map((width) => (
                            <View key={String(width)} style={[styles.line, { width }, fillStyle]} />
                        ))}
                    </View>
                </Card>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.md },
    block: { width: 50, height: 56, borderRadius: radius.control },
    lines: { flex: 1, gap: 10 },
    line: { height: 12, borderRadius: radius.pill },
});
