import { toZonedTime } from './time.js';

// League files often name a field by its number or letter alone.
const FIELD_NUMBER_PATTERN = /^(\d{1,3}[a-z]?|[a-z]\d{0,2})$/i;

/** "11:00 AM" */
export function formatTime(instant: Date, timezone: string): string {
    return toZonedTime(instant, timezone).toFormat('h:mm a');
}

/** "Sat, Apr 17, 11:00 AM" */
export function formatDateTime(instant: Date, timezone: string): string {
    return toZonedTime(instant, timezone).toFormat('EEE, MMM d, h:mm a');
}

const formatByCurrency = new Map<string, Intl.NumberFormat>();

/** Creating a format takes far longer than using it. */
function getCurrencyFormat(currency: string): Intl.NumberFormat {
    const format = formatByCurrency.get(currency) ?? new Intl.NumberFormat('en-US', { style: 'currency', currency });
    formatByCurrency.set(currency, format);
    return format;
}

/** The number of decimal digits in the minor unit of `currency`: 2 for USD, 0 for JPY. */
export function getCurrencyDigits(currency: string): number {
    return getCurrencyFormat(currency).resolvedOptions().maximumFractionDigits ?? 2;
}

/** "$45.00" for 4500 USD, "¥4,500" for 4500 JPY. */
export function formatMoney(amountCents: number, currency: string): string {
    const majorUnits = amountCents / 10 ** getCurrencyDigits(currency);
    return getCurrencyFormat(currency).format(majorUnits);
}

/** "1 game", "12 games" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** "Riverside Park, Field 1" */
export function formatVenue(game: { venue_name: string; playing_field_name: string | null }): string {
    const fieldName = game.playing_field_name?.replace(FIELD_NUMBER_PATTERN, 'Field $1');
    return [game.venue_name, fieldName].filter(Boolean).join(', ') || 'Venue to be announced';
}

/** "Hawks vs Rovers", or an empty string for a game without teams. */
export function formatTeams(game: { home_team: string | null; away_team: string | null }): string {
    return [game.home_team, game.away_team].filter(Boolean).join(' vs ');
}
