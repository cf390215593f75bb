import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getEntryStatus, isOfficiating, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { layout } from '../../styles/layout';
import { type ColorName, spacing } from '../../styles/theme';
import { formatTeams } from '../../utils/gameText';
import { formatMoney } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { formatDate, formatTimeRange } from '../../utils/timeFormat';
import { AppText, StackHeader, StatusChip } from '../common';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.3;
const MAX_LARGE_TITLE_LENGTH = 26;

interface HeaderFactProps {
    label: string;
    value: string;
    color?: ColorName;
    isStruck?: boolean;
}

function HeaderFact({ label, value, color = 'onHeader', isStruck }: HeaderFactProps): ReactElement {
    return (
        <View accessible style={layout.shrink}>
            <AppText variant="secondary" color="onHeaderSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {label}
            </AppText>
            <AppText
                variant="figure"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                style={isStruck && layout.struckText}
            >
                {value}
            </AppText>
        </View>
    );
}

export function AssignmentHeader({ entry }: { entry: ScheduleEntry }): ReactElement {
    const { assignment, game, organization, date } = entry;
    const status = getEntryStatus(entry);
    const isCanceled = status === 'canceled';
    const teams = formatTeams(game);
    const title = teams ?? game.league_event;
    return (
        <StackHeader title="Assignment" trailing={<StatusChip status={status} />}>
            <View>
                <AppText variant="secondary" color="onHeaderSecondary" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                    {joinDetails(organization.name, teams && game.league_event, game.game_number && `Game ${game.game_number}`)}
                </AppText>
                <AppText
                    variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
                    color="onHeader"
                    numberOfLines={3}
                    style={isCanceled && layout.struckText}
                >
                    {title}
                </AppText>
            </View>
            <View style={[layout.spreadRow, styles.facts]}>
                <HeaderFact
                    label={formatDate(date)}
                    value={formatTimeRange(game.starts_at, game.duration_min, organization.timezone)}
                    isStruck={isCanceled}
                />
                <View style={styles.roleAndPay}>
                    <HeaderFact label="Your role" value={assignment.role_name} />
                    {isOfficiating(entry) && (
                        <View>
                            <HeaderFact
                                label="Pay"
                                value={formatMoney(assignment.rate_cents, organization.currency)}
                                color="accent"
                            />
                        </View>
                    )}
                </View>
            </View>
        </StackHeader>
    );
}

const styles = StyleSheet.create({
    facts: { rowGap: spacing.xs },
    roleAndPay: { flexDirection: 'row', flexShrink: 1, gap: spacing.lg },
});
