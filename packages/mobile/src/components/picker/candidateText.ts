import type { CandidateConflict, ConflictCode, GameLabel, OfficialCandidate } from '../../state/api/endpoints.generated';
import type { Tone } from '../../styles/theme';
import { formatCount, joinDetails } from '../../utils/text';
import { toEpochMs } from '../../utils/time';
import { formatTime } from '../../utils/timeFormat';

export const TAGS_BY_CONFLICT: Record<ConflictCode, { label: string; tone: Tone }> = {
    in_crew: { label: 'On crew', tone: 'info' },
    overlap: { label: 'Overlap', tone: 'error' },
    booked_elsewhere: { label: 'Overlap', tone: 'error' },
    declined: { label: 'Declined', tone: 'warning' },
    blocked: { label: 'Blocked', tone: 'neutral' },
    not_qualified: { label: 'Not qualified', tone: 'neutral' },
    daily_limit: { label: 'Day is full', tone: 'warning' },
    travel_time: { label: 'Travel', tone: 'warning' },
};

/** "Pick a referee". An abbreviation such as "AR1" keeps its capitals. */
export function formatPickerTitle(roleName: string): string {
    const article = /^[aeiou]/i.test(roleName) ? 'an' : 'a';
    return `Pick ${article} ${roleName.replace(/[A-Z](?=[a-z])/g, (letter) => letter.toLowerCase())}`;
}

function formatOtherGame(game: GameLabel | undefined, timezone: string): string {
    if (!game) return 'another game';
    return `${game.league_event}, ${formatTime(game.starts_at, timezone)} – ${formatTime(game.ends_at, timezone)}`;
}

export function describeConflict(conflict: CandidateConflict, timezone: string): string {
    switch (conflict.code) {
        case 'in_crew':
            return 'Already on this game';
        case 'overlap':
            return `On ${formatOtherGame(conflict.game, timezone)}`;
        case 'booked_elsewhere':
            return 'Booked elsewhere at that time';
        case 'declined':
            return 'Declined this game';
        case 'blocked':
            return conflict.is_all_day ? 'Unavailable all day' : 'Unavailable at that time';
        case 'not_qualified':
            return `Not qualified for this ${conflict.qualification ?? 'game'}`;
        case 'daily_limit':
            return `At the limit of ${formatCount(conflict.max_games_per_day ?? 0, 'game')} a day`;
        case 'travel_time':
            return `Little time to travel between this and ${formatOtherGame(conflict.game, timezone)}`;
    }
}

/** The conflict, or else the official's load: "At this venue until 10:30 AM · 2 this week". */
export function describeCandidate(candidate: OfficialCandidate, startsAt: string, timezone: string): string {
    if (candidate.reason) return describeConflict(candidate.reason, timezone);

    const gameCount = candidate.week_game_count;
    const venueGame = candidate.same_venue_game;
    if (!venueGame) return gameCount === 0 ? 'No games this week' : `${formatCount(gameCount, 'game')} this week`;

    const isEarlier = toEpochMs(venueGame.starts_at) < toEpochMs(startsAt);
    const period = isEarlier
        ? `until ${formatTime(venueGame.ends_at, timezone)}`
        : `from ${formatTime(venueGame.starts_at, timezone)}`;
    return joinDetails(`At this venue ${period}`, `${gameCount} this week`);
}
