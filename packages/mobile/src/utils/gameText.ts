interface GameVenue {
    venue_name: string;
    playing_field_name?: string | null;
}

interface GameTeams {
    home_team?: string | null;
    away_team?: string | null;
}

/** "Riverside Park, Field 1" */
export function formatVenue(game: GameVenue): string {
    return [game.venue_name, game.playing_field_name].filter(Boolean).join(', ') || 'Venue to be announced';
}

/** "Rapids vs Northside FC", or null for a game without teams. */
export function formatTeams(game: GameTeams): string | null {
    return [game.home_team, game.away_team].filter(Boolean).join(' vs ') || null;
}
