interface GameVenue {
    venue_name: string;
    playing_field_name?: string | null;
}

interface GameTeams {
    home_team?: string | null;
    away_team?: string | null;
}

// League files often name a field by its number or letter alone: "1", "2B", "A".
const FIELD_NUMBER_PATTERN = /^(\d{1,3}[a-z]?|[a-z]\d{0,2})$/i;

/** "Riverside Park, Field 1" */
export function formatVenue(game: GameVenue): string {
    const fieldName = game.playing_field_name?.replace(FIELD_NUMBER_PATTERN, 'Field $1');
    return [game.venue_name, fieldName].filter(Boolean).join(', ') || 'Venue to be announced';
}

/** "Rapids vs Northside FC", or null for a game without teams. */
export function formatTeams(game: GameTeams): string | null {
    return [game.home_team, game.away_team].filter(Boolean).join(' vs ') || null;
}
