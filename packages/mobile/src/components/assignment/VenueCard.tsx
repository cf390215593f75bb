import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../hooks/useToast';
import type { Game } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { createMapsUrl } from '../../utils/externalLinks';
import { formatVenue } from '../../utils/gameText';
import { AppText, Button, Card } from '../common';

export function VenueCard({ game }: { game: Game }): ReactElement {
    const showToast = useToast();
    const mapsQuery = game.venue_address || game.venue_name;

    function openMaps(): void {
        openURL(createMapsUrl(mapsQuery)).catch(() => showToast('No maps app was found on this phone.'));
    }

    return (
        <Card style={layout.wrappingRow}>
            <View style={styles.texts}>
                <AppText variant="bodyStrong">{formatVenue(game)}</AppText>
                {game.venue_address !== '' && (
                    <AppText variant="secondary" selectable>
                        {game.venue_address}
                    </AppText>
                )}
            </View>
            {mapsQuery !== '' && (
                <View style={styles.button}>
                    <Button variant="tonal" icon="directions" label="Open in maps" onPress={openMaps} />
                </View>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    // Beside the texts the button keeps its width; once it wraps, it fills its own line.
    texts: { flexGrow: 1000, flexShrink: 1 },
    button: { flexGrow: 1 },
});
