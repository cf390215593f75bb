import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { addToDate, parseDate } from '../../utils/time';
import { AppText, Button, Card, IconButton } from '../common';
import { getMonth, listMonthWeeks, listWeekdays, WEEKDAY_NAMES } from './monthDates';

interface MonthGridProps {
    /** The first date of the month shown. */
    month: string;
    today: string;
    onMonthChange: (month: string) => void;
    renderDay: (date: string) => ReactElement;
    /** Shown beneath the grid, such as a legend. */
    children?: ReactNode;
}

export function MonthGrid({ month, today, onMonthChange, renderDay, children }: MonthGridProps): ReactElement {
    const moveMonth = (monthCount: number): void => onMonthChange(addToDate(month, monthCount, 'month'));
    return (
        <Card style={styles.card}>
            <View style={styles.titleRow}>
                <AppText variant="heading" role="heading" aria-live="polite" style={styles.title}>
                    {parseDate(month).format('MMMM YYYY')}
                </AppText>
                {month !== getMonth(today) && (
                    <Button variant="text" label="Today" onPress={() => onMonthChange(getMonth(today))} />
                )}
                <IconButton icon="chevron-left" label="Previous month" color="text" onPress={() => moveMonth(-1)} />
                <IconButton icon="chevron-right" label="Next month" color="text" onPress={() => moveMonth(1)} />
            </View>
            <View aria-hidden style={styles.week}>
                {listWeekdays().map((weekday) => (
                    <AppText
                        key={weekday}
                        variant="secondary"
                        maxFontSizeMultiplier={1.4}
                        style={[layout.fill, layout.centeredText]}
                    >
                        {WEEKDAY_NAMES[weekday]?.charAt(0)}
                    </AppText>
                ))}
            </View>
            {listMonthWeeks(month).map((dates, weekIndex) => (
                <View key={weekIndex} style={styles.week}>
                    {dates.map((date, columnIndex) => (
                        <View key={date ?? columnIndex} style={layout.fill}>
                            {date && renderDay(date)}
                        </View>
                    ))}
                </View>
            ))}
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
    titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
    title: { flex: 1, paddingLeft: 6 },
    week: { flexDirection: 'row' },
});
