/** The columns of a GameLabel. */
export const GAME_LABEL_COLUMNS = [
    'games.id',
    'games.starts_at',
    'games.ends_at',
    'games.league_event',
    'games.home_team',
    'games.away_team',
    'games.venue_name',
    'games.playing_field_name',
] as const;
