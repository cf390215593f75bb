import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import type { GameDetail } from '../../state/api/endpoints.generated';
import { spacing } from '../../styles/theme';
import { formatVenue } from '../../utils/gameText';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/timeFormat';
import { Button, ListRow } from '../common';
import { CrewChecklist } from './CrewChecklist';
import type { CrewChoices } from './crewChoices';

interface CompletionCardProps {
    game: GameDetail;
    choices: CrewChoices | undefined;
    isSaving: boolean;
    onChange: (game: GameDetail, choices: CrewChoices) => void;
    onComplete: (gameId: string) => void;
}

export const CompletionCard = memo(function CompletionCard(props: CompletionCardProps): ReactElement {
    const { game, choices, isSaving, onChange, onComplete } = props;
    const { timezone } = useOrganization();
    const header = (
        <ListRow
            title={joinDetails(formatTime(game.starts_at, timezone), game.league_event)}
            subtitle={formatVenue(game)}
            onPress={() => router.push(`/game/${game.id}`)}
        />
    );
    const footer = (
        <Button variant="text" icon="check" label="Mark complete" disabled={isSaving} onPress={() => onComplete(game.id)} />
    );
    return (
        <View style={styles.card}>
            <CrewChecklist
                game={game}
                choices={choices}
                onChange={(changed) => onChange(game, changed)}
                header={header}
                footer={footer}
            />
        </View>
    );
});

const styles = StyleSheet.create({
    card: { paddingBottom: spacing.md },
});
