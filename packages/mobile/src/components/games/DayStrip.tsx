import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameDay } from '../../state/api/endpoints.generated';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { formatCount, formatNumber, joinDetails } from '../../utils/text';
import { parseDate } from '../../utils/time';
import { formatLongDate, formatShortDate } from '../../utils/timeFormat';
import { AppText, Touchable } from '../common';
import { formatDayCounts, getActiveGameCount } from './gameDays';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.3;

interface DayButtonProps {
    day: GameDay;
    isToday: boolean;
    isSelected: boolean;
    onSelect: (date: string) => void;
}

function formatDayStatus(day: GameDay): string {
    if (day.open_slot_count > 0) return `${formatNumber(day.open_slot_count)} open`;
    const gameCount = getActiveGameCount(day);
    return gameCount > 0 ? formatCount(gameCount, 'game') : 'Canceled';
}

const DayButton = memo(function DayButton({ day, isToday, isSelected, onSelect }: DayButtonProps): ReactElement {
    const { colors } = useAppTheme();
    const secondaryColor = isSelected ? 'onAccent' : 'onHeaderSecondary';
    const statusColor = day.open_slot_count > 0 && !isSelected ? 'accent' : secondaryColor;
    return (
        <Touchable
            aria-selected={isSelected}
            aria-label={joinDetails(formatLongDate(day.date), formatDayCounts(day))}
            onPress={() => onSelect(day.date)}
            style={[styles.day, { backgroundColor: isSelected ? colors.onHeader : colors.headerControl }]}
        >
            <AppText variant="caption" color={secondaryColor} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {isToday ? 'Today' : parseDate(day.date).format('ddd')}
            </AppText>
            <AppText variant="figure" color={isSelected ? 'onAccent' : 'onHeader'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {formatShortDate(day.date)}
            </AppText>
            <AppText
                variant={day.open_slot_count > 0 ? 'captionStrong' : 'caption'}
                color={statusColor}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
                {formatDayStatus(day)}
            </AppText>
        </Touchable>
    );
});

interface DayStripProps {
    days: GameDay[];
    today: string;
    selectedDate: string;
    onSelect: (date: string) => void;
}

/** The days that have games, scrolling sideways. It opens with one earlier day in view. */
export function DayStrip({ days, today, selectedDate, onSelect }: DayStripProps): ReactElement {
    const listRef = useRef<FlashListRef<GameDay>>(null);
    const firstVisibleIndex = Math.max(0, days.findIndex((day) => day.date === selectedDate) - 1);

    // A link or a filter can select a day that is out of view.
    useEffect(() => {
        void listRef.current?.scrollToIndex({ index: firstVisibleIndex, viewOffset: -spacing.md, animated: true });
    }, [firstVisibleIndex]);

    return (
        <View style={styles.strip}>
            <FlashList
                ref={listRef}
                horizontal
                data={days}
                initialScrollIndex={firstVisibleIndex}
                keyExtractor={(day) => day.date}
                renderItem={({ item: day }) => (
                    <DayButton day={day} isToday={day.date === today} isSelected={day.date === selectedDate} onSelect={onSelect} />
                )}
                showsHorizontalScrollIndicator={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { minHeight: 72, marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.md },
    day: { minWidth: 74, alignItems: 'center', marginHorizontal: spacing.xs, padding: spacing.sm, borderRadius: radius.control },
});
