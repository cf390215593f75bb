import type { AvailabilityBlock, CoveredGame } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { getLocalDate, MINUTE_MS, parseDate, toEpochMs, toWallClock } from '../../utils/time';
import { formatDate, formatDateRange, formatDateTime, formatShortDate, formatTimeRange } from '../../utils/timeFormat';
import { getLastDate, type InstantRange, MIDNIGHT } from './blockRanges';

interface BlockText {
    title: string;
    subtitle: string;
}

/** "All day" or "8:00 AM – 12:00 PM" */
export function formatBlockHours({ starts_at, ends_at }: InstantRange, timezone: string): string {
    const isAllDay = [starts_at, ends_at].every((instant) => toWallClock(instant, timezone).time === MIDNIGHT);
    return isAllDay ? 'All day' : formatTimeRange(starts_at, (toEpochMs(ends_at) - toEpochMs(starts_at)) / MINUTE_MS, timezone);
}

export function describeBlock(block: AvailabilityBlock, officialTimezone: string, today: string): BlockText {
    const timezone = block.weekly?.timezone ?? officialTimezone;
    const firstDate = getLocalDate(block.starts_at, timezone);
    const hours = formatBlockHours(block, timezone);
    if (block.weekly) {
        const { last_date: lastDate } = block.weekly;
        const startText = firstDate > today && `from ${formatShortDate(firstDate)}`;
        return {
            title: `Every ${parseDate(firstDate).format('dddd')}`,
            subtitle: joinDetails(hours, startText, lastDate && `until ${formatShortDate(lastDate)}`),
        };
    }
    const lastDate = getLastDate(block, timezone);
    return { title: firstDate === lastDate ? formatDate(firstDate) : formatDateRange(firstDate, lastDate), subtitle: hours };
}

/** Names the accepted games in a blocked time, or returns null if there are none. */
export function describeCoveredGames(games: CoveredGame[]): string | null {
    const [firstGame] = games;
    if (!firstGame) return null;
    const gameText = `${firstGame.league_event} on ${formatDateTime(firstGame.starts_at, firstGame.timezone)}`;
    if (games.length === 1) return `You still have ${gameText}. Blocking doesn’t decline it.`;
    return `You still have ${gameText} and ${formatCount(games.length - 1, 'more game')}. Blocking doesn’t decline them.`;
}
