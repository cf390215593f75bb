import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Card as PaperCard, Divider } from 'react-native-paper';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { Touchable } from './Touchable';

interface CardProps {
    children: ReactNode;
    onPress?: () => void;
    /** What a screen reader says for a pressable card, in place of its texts. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, style }: CardProps): ReactElement {
    const { colors } = useAppTheme();
    const card = (
        <PaperCard mode="outlined" style={[styles.card, { borderColor: colors.divider }]}>
            <View style={[styles.content, style]}>{children}</View>
        </PaperCard>
    );
    if (!onPress) return card;
    return (
        <Touchable onPress={onPress} aria-label={accessibilityLabel}>
            {card}
        </Touchable>
    );
}

/** A card of a few rows with dividers between them. For a list that can grow long, use CardSegment. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
    return (
        <Card style={styles.rows}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}

interface CardSegmentProps {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}

/** One row of a virtualized list whose rows together look like a RowCard. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactElement {
    const { colors } = useAppTheme();
    const colorStyle = { backgroundColor: colors.surface, borderColor: colors.divider };
    return (
        <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment, colorStyle]}>
            {!isFirst && <Divider />}
            {children}
        </View>
    );
}

const CARD_PADDING = 14;

const styles = StyleSheet.create({
    card: { borderRadius: radius.card },
    content: { padding: CARD_PADDING },
    rows: { paddingVertical: 0 },
    segment: { paddingHorizontal: CARD_PADDING - 1, borderLeftWidth: 1, borderRightWidth: 1 },
    firstSegment: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
    lastSegment: {
        borderBottomWidth: 1,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
        marginBottom: spacing.md,
    },
});
