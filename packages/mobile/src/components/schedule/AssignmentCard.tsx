import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectHasSeveralOrganizations } from '../../state/schedule/organizationFilterSlice';
import { getEntryStatus, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { layout } from '../../styles/layout';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { formatVenue } from '../../utils/gameText';
import { parseDate } from '../../utils/time';
import { formatLongDate, formatTime } from '../../utils/timeFormat';
import { AppText, Card, getStatusLabel, Icon, type IconName, StatusChip } from '../common';
import { formatRoleAndRate, openAssignment } from './entryDisplay';

function DateBlock({ date }: { date: string }): ReactElement {
    const { colors } = useAppTheme();
    const day = parseDate(date);
    const textProps = { color: 'onPrimaryContainer', maxFontSizeMultiplier: 1.3 } as const;
    return (
        <View style={[styles.dateBlock, { backgroundColor: colors.primaryContainer }]}>
            <AppText variant="captionStrong" {...textProps}>
                {day.format('ddd').toUpperCase()}
            </AppText>
            <AppText variant="heading" {...textProps}>
                {day.date()}
            </AppText>
            <AppText variant="captionStrong" {...textProps}>
                {day.format('MMM').toUpperCase()}
            </AppText>
        </View>
    );
}

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
    return (
        <View style={styles.detailLine}>
            <View style={styles.detailIcon}>
                <Icon name={icon} size={15} />
            </View>
            <AppText variant="secondary" style={layout.fill}>
                {text}
            </AppText>
        </View>
    );
}

export const AssignmentCard = memo(function AssignmentCard({ entry }: { entry: ScheduleEntry }): ReactElement {
    const { game, organization, date } = entry;
    const organizationName = useAppSelector(selectHasSeveralOrganizations) ? organization.name : null;
    const status = getEntryStatus(entry);
    const time = formatTime(game.starts_at, organization.timezone);
    const venue = formatVenue(game);
    const roleAndRate = formatRoleAndRate(entry);
    const titleProps = status === 'canceled' && ({ color: 'secondaryText', style: layout.struckText } as const);
    const spokenParts = [
        game.league_event,
        formatLongDate(date),
        time,
        venue,
        roleAndRate,
        organizationName,
        getStatusLabel(status),
    ];

    return (
        <View style={styles.spacer}>
            <Card
                accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
                onPress={() => openAssignment(entry)}
                style={styles.card}
            >
                <DateBlock date={date} />
                <View style={layout.fill}>
                    <View style={layout.spreadRow}>
                        <AppText variant="figure" {...titleProps}>
                            {time}
                        </AppText>
                        <StatusChip status={status} />
                    </View>
                    <AppText variant="bodyStrong" {...titleProps}>
                        {game.league_event}
                    </AppText>
                    <DetailLine icon="map-marker-outline" text={venue} />
                    <DetailLine icon="whistle-outline" text={roleAndRate} />
                    {organizationName && <DetailLine icon="shield-outline" text={organizationName} />}
                </View>
            </Card>
        </View>
    );
});

const styles = StyleSheet.create({
    spacer: { paddingBottom: spacing.md },
    card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
    dateBlock: { minWidth: 50, alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.control },
    detailLine: { flexDirection: 'row', gap: spacing.xs },
    detailIcon: { paddingTop: 2 },
});
