import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameDay } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { formatLongDate } from '../../utils/timeFormat';
import { AppText, ChoiceChip } from '../common';
import { formatDayCounts, getActiveGameCount } from './gameDays';

interface DayHeadingProps {
    date: string;
    /** Undefined while the counts lag behind the list. */
    day: GameDay | undefined;
    hasActions: boolean;
}

export function DayHeading({ date, day, hasActions }: DayHeadingProps): ReactElement {
    return (
        <View style={styles.container}>
            <View style={[layout.spreadRow, styles.texts]}>
                <AppText variant="sectionLabel" role="heading">
                    {formatLongDate(date)}
                </AppText>
                {day && <AppText variant="caption">{formatDayCounts(day)}</AppText>}
            </View>
            {day && hasActions && getActiveGameCount(day) > 0 && (
                <View style={layout.wrappingRow}>
                    {day.open_slot_count > 0 && (
                        <ChoiceChip label="Auto-assign" icon="auto-fix" onPress={() => router.push(`/auto-assign?date=${date}`)} />
                    )}
                    <ChoiceChip label="Rainout" icon="weather-pouring" onPress={() => router.push(`/rainout?date=${date}`)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
    texts: { paddingHorizontal: spacing.xs },
});
