import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useListBlockOccurrencesQuery } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { type ColorName, radius, spacing, useAppTheme } from '../../styles/theme';
import { addToDate } from '../../utils/time';
import { DAY_APPEARANCES } from '../calendar/DayCell';
import { getMonth } from '../calendar/monthDates';
import { MonthGrid } from '../calendar/MonthGrid';
import { AppText, Notice } from '../common';
import { AvailabilityDay } from './AvailabilityDay';
import { createDateRange, groupBlocksByDate } from './blockRanges';

function LegendItem({ label, color, isDot }: { label: string; color: ColorName; isDot?: boolean }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.legendItem}>
            <View style={[isDot ? styles.dot : styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="caption">{label}</AppText>
        </View>
    );
}

export function AvailabilityCalendar({ today, timezone }: { today: string; timezone: string }): ReactElement {
    const [month, setMonth] = useState(getMonth(today));
    const lastDate = addToDate(addToDate(month, 1, 'month'), -1, 'day');
    const range = useMemo(() => createDateRange(month, lastDate, timezone), [lastDate, month, timezone]);
    const { currentData, isFetching, isError, refetch } = useListBlockOccurrencesQuery({
        startsAt: range.starts_at,
        endsAt: range.ends_at,
    });
    const blocksByDate = useMemo(() => currentData && groupBlocksByDate(currentData.items, timezone), [currentData, timezone]);

    function renderDay(date: string): ReactElement {
        const blocks = blocksByDate && (blocksByDate.get(date) ?? []);
        return <AvailabilityDay date={date} today={today} timezone={timezone} blocks={blocks} isFetching={isFetching} />;
    }

    return (
        <>
            {isError && !currentData && (
                <Notice tone="error" message="This month couldn’t be loaded." action={{ label: 'Retry', onPress: refetch }} />
            )}
            <MonthGrid month={month} today={today} onMonthChange={setMonth} renderDay={renderDay}>
                <View aria-hidden style={[layout.spreadRow, styles.legend]}>
                    <LegendItem label="Blocked" color={DAY_APPEARANCES.blocked.fill} />
                    <LegendItem label="Some hours" color={DAY_APPEARANCES.partlyBlocked.fill} />
                    <LegendItem label="Your game" color="acceptedMark" isDot />
                </View>
            </MonthGrid>
        </>
    );
}

const styles = StyleSheet.create({
    legend: { justifyContent: 'center', columnGap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xs },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    swatch: { width: 14, height: 14, borderRadius: 4 },
    dot: { width: 6, height: 6, borderRadius: radius.pill },
});
