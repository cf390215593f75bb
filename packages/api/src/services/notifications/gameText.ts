import { formatDateTime, formatTeams, formatVenue } from '../../utils/format.js';
import type { GameSnapshot } from './events.js';
import type { Game } from './state.js';

/** "U16 Boys (Hawks vs Rovers)" */
function formatGameName(game: Game): string {
    const league = game.league_event || 'Game';
    const teams = formatTeams(game);
    return teams ? `${league} (${teams})` : league;
}

/** "U16 Boys · Sat, Apr 17, 11:00 AM · Riverside Park, Field 1" */
export function formatGame(game: Game, timezone: string): string {
    return [formatGameName(game), formatDateTime(game.starts_at, timezone), formatVenue(game)].join(' · ');
}

export function applySnapshot(game: Game, snapshot: GameSnapshot): Game {
    return { ...game, ...snapshot, starts_at: new Date(snapshot.starts_at) };
}

/** One sentence per value that differs, such as "Start changed from Sat, Apr 17, 11:00 AM to Sun, Apr 18, 9:00 AM." */
export function formatGameChanges(previous: Game, current: Game, timezone: string): string {
    const formatters: Record<string, (game: Game) => string> = {
        Start: (game) => formatDateTime(game.starts_at, timezone),
        Venue: formatVenue,
        Length: (game) => `${game.duration_min} min`,
    };
    const sentences = Object.entries(formatters)
        .filter(([, format]) => format(previous) !== format(current))
        .map(([label, format]) => `${label} changed from ${format(previous)} to ${format(current)}.`);
    return sentences.join(' ') || 'The details were updated.';
}
