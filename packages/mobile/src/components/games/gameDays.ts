import type { GameDay } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';

/** The first of `days` on or after `date`, or else the last one. */
export function findNearestDay(days: GameDay[], date: string): GameDay | undefined {
    return days.find((day) => day.date >= date) ?? days.at(-1);
}

export function getActiveGameCount(day: GameDay): number {
    return day.game_count - day.canceled_count;
}

/** "12 games · 5 open slots · 1 canceled" */
export function formatDayCounts(day: GameDay): string {
    const gameCount = getActiveGameCount(day);
    return joinDetails(
        gameCount > 0 && formatCount(gameCount, 'game'),
        day.open_slot_count > 0 && formatCount(day.open_slot_count, 'open slot'),
        day.canceled_count > 0 && `${day.canceled_count} canceled`
    );
}
