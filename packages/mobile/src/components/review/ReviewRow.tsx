import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectHasSeveralOrganizations } from '../../state/schedule/organizationFilterSlice';
import { needsWorkConfirmation, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { formatVenue } from '../../utils/gameText';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/timeFormat';
import { CardSegment, CheckRow, IconButton, ListRow, Notice } from '../common';
import { formatRoleAndRate, openAssignment } from '../schedule/entryDisplay';
import type { ReviewItem } from './useReview';

interface ReviewRowProps extends ReviewItem {
    isFirst: boolean;
    isLast: boolean;
    onChange: (entry: ScheduleEntry, isChecked: boolean) => void;
}

export const ReviewRow = memo(function ReviewRow(props: ReviewRowProps): ReactElement {
    const { entry, isAnswerable, isChecked, refusalMessage, isFirst, isLast, onChange } = props;
    const { game, organization } = entry;
    const hasSeveralOrganizations = useAppSelector(selectHasSeveralOrganizations);
    const title = formatDateTime(game.starts_at, organization.timezone);
    const lines = [
        joinDetails(game.league_event, hasSeveralOrganizations && organization.name),
        formatVenue(game),
        formatRoleAndRate(entry),
        needsWorkConfirmation(entry) && 'Accepting confirms that you worked this game.',
    ];
    const subtitle = lines.filter(Boolean).join('\n');

    return (
        <CardSegment isFirst={isFirst} isLast={isLast}>
            {isAnswerable ? (
                <View style={styles.row}>
                    <View style={layout.fill}>
                        <CheckRow
                            title={title}
                            subtitle={subtitle}
                            value={isChecked}
                            onChange={(value) => onChange(entry, value)}
                        />
                    </View>
                    <IconButton icon="chevron-right" label={`Details: ${title}`} onPress={() => openAssignment(entry)} />
                </View>
            ) : (
                <ListRow icon="cancel" color="secondaryText" title={title} subtitle={subtitle} />
            )}
            {refusalMessage && (
                <View style={styles.refusal}>
                    <Notice tone="error" message={refusalMessage} />
                </View>
            )}
        </CardSegment>
    );
});

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
    refusal: { paddingBottom: spacing.md },
});
