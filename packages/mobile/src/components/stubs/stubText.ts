import type { PayLineContent, PayLineKind, PayStub } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import { formatShortDate } from '../../utils/timeFormat';

export const SECTIONS_BY_KIND: Record<PayLineKind, string> = { base: 'Games', fee: 'Fees', deduction: 'Deductions' };

/** Games, then fees, then deductions, each in its stored order. */
export function sortLinesByKind<Line extends PayLineContent>(lines: Line[]): Line[] {
    return Object.keys(SECTIONS_BY_KIND).flatMap((kind) => lines.filter((line) => line.kind === kind));
}

export function getSignedAmount({ kind, amount_cents }: PayLineContent): number {
    return kind === 'deduction' ? -amount_cents : amount_cents;
}

/** "Mar 20 · Referee", or empty text for a line without a game. */
export function formatLineGame({ game_date, role_name }: PayLineContent): string {
    return joinDetails(game_date && formatShortDate(game_date), role_name);
}

export function formatStubGames({ game_count }: Pick<PayStub, 'game_count'>): string {
    return game_count === 0 ? 'No games' : formatCount(game_count, 'game');
}
