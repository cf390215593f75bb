import type { GameSummary } from '../../state/api/endpoints.generated';
import { formatVenue } from '../../utils/gameText';
import { compareNames, formatCount } from '../../utils/text';
import type { Option } from '../common';

/** Venues are compared without case, as on the server. */
export function getVenueKey(game: GameSummary): string {
    return game.venue_name.toLowerCase();
}

/** "All venues", whose value is null, then the venues of `games` by name. */
export function createVenueOptions(games: GameSummary[]): Option<string | null>[] {
    const venuesByKey = new Map<string, { label: string; gameCount: number }>();
    for (const game of games) {
        const venue = venuesByKey.get(getVenueKey(game)) ?? { label: formatVenue({ venue_name: game.venue_name }), gameCount: 0 };
        venuesByKey.set(getVenueKey(game), { ...venue, gameCount: venue.gameCount + 1 });
    }
    const options = [...venuesByKey].map(([value, { label, gameCount }]) => ({
        value,
        label,
        description: formatCount(gameCount, 'game'),
    }));
    options.sort((first, second) => compareNames(first.label, second.label));
    return [{ value: null, label: 'All venues', description: formatCount(games.length, 'game') }, ...options];
}
