import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { formatVenue } from '../../utils/gameText';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/timeFormat';
import { AppText, Avatar, Card, Icon, IconButton, ListRow } from '../common';
import type { DraftGame, DraftSlot } from './proposalDraft';
import { describeOpenSlot } from './proposalText';

export interface SlotActions {
    onChangeSlot: (slot: DraftSlot) => void;
    onDropSlots: (assignmentIds: string[]) => void;
}

function SlotRow({ slot, onChangeSlot, onDropSlots }: SlotActions & { slot: DraftSlot }): ReactElement {
    const { source, official, isEdited } = slot;
    if (!official) {
        return (
            <ListRow leading={<Avatar name={null} />} title={source.role_name} onPress={() => onChangeSlot(slot)}>
                <AppText variant="secondary" color="warning">
                    {describeOpenSlot(slot)}
                </AppText>
            </ListRow>
        );
    }
    return (
        <View style={layout.row}>
            <View style={layout.fill}>
                <ListRow
                    leading={<Avatar name={official.display_name} />}
                    title={official.display_name}
                    subtitle={joinDetails(source.role_name, isEdited && 'your pick')}
                    trailing={<Icon name="swap-horizontal" size={24} />}
                    aria-label={`${source.role_name}: ${official.display_name}. Change`}
                    onPress={() => onChangeSlot(slot)}
                />
            </View>
            <View style={styles.dropButton}>
                <IconButton
                    icon="close"
                    label={`Drop ${official.display_name}`}
                    onPress={() => onDropSlots([source.assignment_id])}
                />
            </View>
        </View>
    );
}

interface ProposalGameCardProps extends SlotActions {
    draftGame: DraftGame;
    timezone: string;
}

export const ProposalGameCard = memo(function ProposalGameCard({
    draftGame: { game, slots },
    timezone,
    ...actions
}: ProposalGameCardProps): ReactElement {
    return (
        <View style={styles.spacing}>
            <Card style={styles.card}>
                <View style={styles.heading}>
                    <AppText variant="figure">{formatTime(game.starts_at, timezone)}</AppText>
                    <AppText variant="bodyStrong" style={layout.shrink}>
                        {game.league_event}
                    </AppText>
                </View>
                <AppText variant="secondary">{formatVenue(game)}</AppText>
                <Divider style={styles.divider} />
                {slots.map((slot) => (
                    <SlotRow key={slot.source.assignment_id} slot={slot} {...actions} />
                ))}
            </Card>
        </View>
    );
});

const styles = StyleSheet.create({
    spacing: { paddingBottom: 10 },
    card: { paddingBottom: 0 },
    heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
    divider: { marginTop: spacing.sm },
    dropButton: { marginRight: -spacing.sm },
});
