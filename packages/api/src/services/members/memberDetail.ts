import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import type { MembershipDetail } from '../../schemas/membership.schema.js';
import { isAwaitingStub } from '../assignments/assignmentConditions.js';
import { getMembership } from './membershipQueries.js';

const MAX_UPCOMING_GAME_COUNT = 10;

type UpcomingGames = Pick<MembershipDetail, 'upcoming_games' | 'upcoming_game_count'>;

async function getUpcomingGames(db: Database, orgId: string, userId: string, now: Date): Promise<UpcomingGames> {
    const rows = await db
        .selectFrom('assignments')
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('officiating_roles', 'officiating_roles.id', 'assignments.officiating_role_id')
        .select([
            'assignments.id as assignment_id',
            'assignments.game_id',
            'assignments.status',
            'officiating_roles.name as role_name',
        ])
        .select(['games.starts_at', 'games.duration_min', 'games.venue_name', 'games.playing_field_name', 'games.league_event'])
        .select(({ fn }) => fn.countAll<number>().over().as('total_count'))
        .where('assignments.org_id', '=', orgId)
        .where('assignments.user_id', '=', userId)
        .where('assignments.occupies_time', '=', true)
        .where('assignments.ends_at', '>', now)
        .orderBy('assignments.starts_at')
        .limit(MAX_UPCOMING_GAME_COUNT)
        .$narrowType<{ status: 'pending' | 'accepted' }>()
        .execute();
    return { upcoming_games: rows, upcoming_game_count: rows[0]?.total_count ?? 0 };
}

async function getOwedCents(db: Database, orgId: string, userId: string): Promise<number> {
    const { owed_cents } = await db
        .selectFrom('assignments')
        .select(sql<number>`coalesce(sum(earned_cents + cancellation_fee_cents), 0)`.as('owed_cents'))
        .where('org_id', '=', orgId)
        .where('user_id', '=', userId)
        .where(isAwaitingStub)
        .executeTakeFirstOrThrow();
    return owed_cents;
}

export async function getMembershipDetail({ db, clock }: AppContext, membershipId: string): Promise<MembershipDetail> {
    const membership = await getMembership(db, membershipId);
    const { org_id: orgId, user_id: userId } = membership;
    if (userId === null || membership.role !== 'official') {
        return { ...membership, upcoming_games: [], upcoming_game_count: 0, owed_cents: 0 };
    }
    const upcomingGames = await getUpcomingGames(db, orgId, userId, clock.now());
    return { ...membership, ...upcomingGames, owed_cents: await getOwedCents(db, orgId, userId) };
}
