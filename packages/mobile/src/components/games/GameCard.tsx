import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GameSummary } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { formatTeams, formatVenue } from '../../utils/gameText';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/timeFormat';
import { AppText, Card, getStatusLabel, Icon, StatusChip, Tag } from '../common';
import { SlotBar } from './SlotBar';
import { formatSlotStatuses } from './slotStatus';

interface GameCardProps {
    game: GameSummary;
    timezone: string;
}

function getStateLabel(game: GameSummary): string | null {
    if (game.status !== 'scheduled') return getStatusLabel(game.status);
    if (game.needs_completion) return 'Needs completion';
    return game.is_flagged ? 'Flagged' : null;
}

export const GameCard = memo(function GameCard({ game, timezone }: GameCardProps): ReactElement {
    const isCanceled = game.status === 'canceled';
    const textStyle = isCanceled && layout.struckText;
    const time = formatTime(game.starts_at, timezone);
    const teams = joinDetails(game.game_number && `#${game.game_number}`, formatTeams(game));
    const crewText = isCanceled ? null : formatSlotStatuses(game.slot_statuses);
    return (
        <View style={styles.spacing}>
            <Card
                onPress={() => router.push(`/game/${game.id}`)}
                accessibilityLabel={joinDetails(time, game.league_event, teams, formatVenue(game), crewText, getStateLabel(game))}
                style={styles.card}
            >
                <View>
                    <View style={layout.row}>
                        <View style={styles.heading}>
                            <AppText variant="figure" style={textStyle}>
                                {time}
                            </AppText>
                            <AppText variant="bodyStrong" style={[layout.shrink, textStyle]}>
                                {game.league_event}
                            </AppText>
                        </View>
                        {game.is_flagged && <Icon name="flag" color="declinedMark" />}
                    </View>
                    {teams !== '' && <AppText variant="secondary">{teams}</AppText>}
                    <AppText variant="secondary">{formatVenue(game)}</AppText>
                </View>
                {!isCanceled && game.slot_statuses.length > 0 && (
                    <SlotBar segments={game.slot_statuses.map((status) => ({ status, slotCount: 1 }))} />
                )}
                <View style={layout.row}>
                    <View style={[layout.wrappingRow, layout.fill]}>
                        {game.status !== 'scheduled' && <StatusChip status={game.status} />}
                        {game.needs_completion && <Tag label="Needs completion" tone="warning" />}
                        {crewText && (
                            <AppText
                                variant={game.is_flagged ? 'secondaryStrong' : 'secondary'}
                                color={game.is_flagged ? 'error' : 'secondaryText'}
                                style={layout.shrink}
                            >
                                {crewText}
                            </AppText>
                        )}
                    </View>
                    <Icon name="chevron-right" />
                </View>
            </Card>
        </View>
    );
});

const styles = StyleSheet.create({
    spacing: { paddingBottom: 10 },
    card: { gap: spacing.sm, paddingBottom: 10 },
    heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
});
