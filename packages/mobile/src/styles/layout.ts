import { StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, spacing } from './theme';

export const layout = StyleSheet.create({
    fill: { flex: 1 },
    shrink: { flexShrink: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    spreadRow: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
    stack: { gap: spacing.md },
    /** The screen's margins, centered at a readable width. */
    column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: spacing.lg },
    centeredText: { textAlign: 'center' },
    struckText: { textDecorationLine: 'line-through' },
});
