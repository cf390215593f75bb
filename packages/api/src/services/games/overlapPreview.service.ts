import { randomUUID } from 'node:crypto';
import type { Overlap, OverlapQuery } from '../../schemas/game.schema.js';
import { describeOverlap } from './conflicts.js';
import { loadOfficials } from './officials.js';
import { findOverlaps } from './overlaps.js';
import { getGameEnd } from './planGame.js';
import type { ScheduleScope } from './scope.js';
import { loadGames, type StoredGame } from './storedGame.js';

/** A completed game occupies only those who worked it. */
function wouldOccupy(stored: StoredGame | undefined, userId: string): boolean {
    return stored?.status !== 'completed' || stored.assignments.some((row) => row.user_id === userId && row.worked);
}

/** Users who are not active officials of the organization are ignored, so that their bookings stay private. */
export async function previewOverlaps({ db, organization }: ScheduleScope, query: OverlapQuery): Promise<{ overlaps: Overlap[] }> {
    const [stored] = query.game_id ? await loadGames(db, organization.id, [query.game_id]) : [];
    const officials = await loadOfficials(db, organization.id, query.user_ids);
    const draft = {
        org_id: organization.id,
        game_id: stored?.id ?? randomUUID(),
        league_event: '',
        starts_at: query.starts_at,
        ends_at: getGameEnd(query),
    };
    const requested = query.user_ids
        .filter((userId) => officials.get(userId)?.is_active && wouldOccupy(stored, userId))
        .map((userId) => ({ ...draft, user_id: userId }));

    const overlaps = await findOverlaps(db, { replacedGameIds: new Set([draft.game_id]), kept: [], requested });
    return { overlaps: overlaps.map((overlap) => describeOverlap(overlap, officials, organization)) };
}
