import type { AppContext } from '../../context.js';
import type { VenueAddressChange } from '../../schemas/game.schema.js';
import type { Member } from '../access.service.js';
import { writeAsMember } from '../write/organizationWrite.js';
import { isAtVenue } from './gameConditions.js';
import { planGameUpdate } from './planGame.js';
import { savePlans } from './savePlans.js';
import type { ScheduleScope } from './scope.js';
import { type GameCondition, loadGamesWhere } from './storedGame.js';

function hasOtherAddress({ venue_name, venue_address }: VenueAddressChange, now: Date): GameCondition {
    return (eb) =>
        eb.and([
            isAtVenue(venue_name),
            eb('venue_address', '!=', venue_address),
            eb('status', '=', 'scheduled'),
            eb('ends_at', '>', now),
        ]);
}

export function countGamesWithOtherAddress(scope: ScheduleScope, change: VenueAddressChange): Promise<{ game_count: number }> {
    return scope.db
        .selectFrom('games')
        .select(({ fn }) => fn.countAll<number>().as('game_count'))
        .where('org_id', '=', scope.organization.id)
        .where(hasOtherAddress(change, scope.now))
        .executeTakeFirstOrThrow();
}

export function applyVenueAddress(
    context: AppContext,
    member: Member,
    change: VenueAddressChange
): Promise<{ game_count: number }> {
    return writeAsMember(context, member, async (write) => {
        const games = await loadGamesWhere(write.db, write.organization.id, hasOtherAddress(change, write.now));
        const plans = games.map((game) => planGameUpdate(game, { venue_address: change.venue_address }, write.now));
        await savePlans(write, plans);
        return { game_count: plans.length };
    });
}
