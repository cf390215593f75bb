import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { type ColorName, radius, useAppTheme } from '../../styles/theme';
import { formatLongDate } from '../../utils/timeFormat';
import { AppText, Touchable } from '../common';

const MAX_DOT_COUNT = 4;

export const DAY_APPEARANCES = {
    plain: { fill: 'surface', text: 'text' },
    selected: { fill: 'primary', text: 'onPrimary' },
    blocked: { fill: 'danger', text: 'onDanger' },
    partlyBlocked: { fill: 'errorTint', text: 'error' },
} satisfies Record<string, { fill: ColorName; text: ColorName }>;

type DayAppearance = keyof typeof DAY_APPEARANCES;

interface DayCellProps {
    date: string;
    isToday: boolean;
    appearance: DayAppearance;
    dotColors: ColorName[];
    /** What the colors and dots mean, for screen readers. */
    descriptions: (string | false)[];
    disabled?: boolean;
    onPress: () => void;
}

export function DayCell({ date, isToday, appearance, dotColors, descriptions, disabled, onPress }: DayCellProps): ReactElement {
    const { colors } = useAppTheme();
    const { fill, text } = DAY_APPEARANCES[appearance];
    const colorStyle = { backgroundColor: colors[fill], borderColor: colors[isToday ? 'primary' : fill] };
    return (
        <Touchable
            aria-label={[formatLongDate(date), isToday && 'today', ...descriptions].filter(Boolean).join(', ')}
            aria-selected={appearance === 'selected'}
            disabled={disabled}
            onPress={onPress}
            style={[styles.target, disabled && styles.disabled]}
        >
            <View style={[styles.cell, colorStyle]}>
                <AppText
                    variant={appearance === 'plain' ? 'body' : 'bodyStrong'}
                    color={text}
                    maxFontSizeMultiplier={1.4}
                    style={appearance === 'blocked' && layout.struckText}
                >
                    {Number(date.slice(-2))}
                </AppText>
                <View style={styles.dots}>
                    {dotColors.slice(0, MAX_DOT_COUNT).map((color, index) => (
                        <View
                            key={index}
                            style={[styles.dot, { backgroundColor: colors[appearance === 'blocked' ? text : color] }]}
                        />
                    ))}
                </View>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { padding: 1.5 },
    disabled: { opacity: 0.45 },
    cell: { minHeight: 44, alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderRadius: radius.control },
    dots: { flexDirection: 'row', gap: 2, height: 6, marginTop: 1 },
    dot: { width: 6, height: 6, borderRadius: radius.pill },
});
