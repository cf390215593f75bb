import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import type { DB } from '../../db/schema.generated.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import type { CreateResult } from '../../routes/defineRoute.js';
import type { AvailabilityBlock, BlockOccurrence, CoveredGame, CreateBlockInput } from '../../schemas/availability.schema.js';
import { instantSortKeySchema } from '../../schemas/common.schema.js';
import { createPage, type Page, parseCursor } from '../../utils/pagination.js';
import { addDays, addMilliseconds, getStartOfDay, type TimeRange } from '../../utils/time.js';
import { writeToOrganizations } from '../write/organizationWrite.js';
import { GAME_LABEL_COLUMNS } from './gameLabel.js';
import { listOccurrences, loadBlocks, type StoredBlock } from './occurrences.js';

export const MAX_UPCOMING_BLOCK_COUNT = 500;

function selectUpcomingBlocks(db: Database, userId: string, now: Date): SelectQueryBuilder<DB, 'availability_blocks', object> {
    return db
        .selectFrom('availability_blocks')
        .where('user_id', '=', userId)
        .where((eb) => eb('expires_at', '>', now).or('expires_at', 'is', null));
}

async function loadAcceptedGames(db: Database, userId: string, now: Date): Promise<CoveredGame[]> {
    return db
        .selectFrom('assignments')
        .innerJoin('games', 'games.id', 'assignments.game_id')
        .innerJoin('organizations', 'organizations.id', 'assignments.org_id')
        .select([...GAME_LABEL_COLUMNS, 'assignments.id as assignment_id', 'assignments.org_id', 'organizations.timezone'])
        .where('assignments.user_id', '=', userId)
        .where('assignments.status', '=', 'accepted')
        .where('assignments.starts_at', '>', now)
        .orderBy('assignments.starts_at')
        .execute();
}

function describeBlock(block: StoredBlock, acceptedGames: CoveredGame[]): AvailabilityBlock {
    return {
        ...block,
        weekly: block.weekly_timezone ? { timezone: block.weekly_timezone, last_date: block.weekly_last_date } : null,
        covered_games: acceptedGames.filter(
            (game) => listOccurrences(block, { start: game.starts_at, end: game.ends_at }).length > 0
        ),
    };
}

/** An instant after which no occurrence ends, or null if the block repeats indefinitely. */
function getExpiry({ starts_at, ends_at, weekly }: CreateBlockInput): Date | null {
    if (!weekly) return ends_at;
    if (!weekly.last_date) return null;
    const endOfLastDate = getStartOfDay(addDays(weekly.last_date, 1), weekly.timezone);
    return addMilliseconds(endOfLastDate, ends_at.getTime() - starts_at.getTime());
}

async function insertBlock(db: Database, userId: string, input: CreateBlockInput, now: Date): Promise<StoredBlock> {
    const { blockCount } = await selectUpcomingBlocks(db, userId, now)
        .select((eb) => eb.fn.countAll<number>().as('blockCount'))
        .executeTakeFirstOrThrow();
    if (blockCount >= MAX_UPCOMING_BLOCK_COUNT) {
        throw createFieldError('starts_at', `You can block up to ${MAX_UPCOMING_BLOCK_COUNT} upcoming times. Remove one first.`);
    }
    return db
        .insertInto('availability_blocks')
        .values({
            id: input.id,
            user_id: userId,
            starts_at: input.starts_at,
            ends_at: input.ends_at,
            weekly_timezone: input.weekly?.timezone,
            weekly_last_date: input.weekly?.last_date,
            expires_at: getExpiry(input),
            created_at: now,
        })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(createNotFoundError);
}

async function findBlock(db: Database, userId: string, id: string): Promise<StoredBlock | undefined> {
    return db.selectFrom('availability_blocks').selectAll().where('id', '=', id).where('user_id', '=', userId).executeTakeFirst();
}

export async function createBlock(
    context: AppContext,
    userId: string,
    input: CreateBlockInput
): Promise<CreateResult<AvailabilityBlock>> {
    // A block belongs to no organization. The user's lock orders it against a proposal that is being applied.
    return writeToOrganizations(context, { orgIds: [], actorId: userId }, async (_writes, { db, now, lockUsers }) => {
        await lockUsers([userId]);
        const storedBlock = input.id ? await findBlock(db, userId, input.id) : undefined;
        const block = storedBlock ?? (await insertBlock(db, userId, input, now));
        return { record: describeBlock(block, await loadAcceptedGames(db, userId, now)), isNew: !storedBlock };
    });
}

export async function deleteBlock({ db }: AppContext, userId: string, id: string): Promise<void> {
    await db
        .deleteFrom('availability_blocks')
        .where('id', '=', id)
        .where('user_id', '=', userId)
        .returning('id')
        .executeTakeFirstOrThrow(createNotFoundError);
}

export async function listBlocks(
    { db, clock }: AppContext,
    userId: string,
    { cursor, limit }: { cursor?: string; limit: number }
): Promise<Page<AvailabilityBlock>> {
    const now = clock.now();
    const sortKey = parseCursor(cursor, instantSortKeySchema);
    let query = selectUpcomingBlocks(db, userId, now).selectAll().orderBy('starts_at').orderBy('id');
    if (sortKey) query = query.where((eb) => eb(eb.refTuple('starts_at', 'id'), '>', eb.tuple(...sortKey)));

    const [blocks, acceptedGames] = await Promise.all([query.limit(limit + 1).execute(), loadAcceptedGames(db, userId, now)]);
    const describedBlocks = blocks.map((block) => describeBlock(block, acceptedGames));
    return createPage(describedBlocks, limit, (block) => [block.starts_at, block.id]);
}

export async function listBlockOccurrences({ db }: AppContext, userId: string, range: TimeRange): Promise<BlockOccurrence[]> {
    const blocks = await loadBlocks(db, [userId], range);
    const occurrences = blocks.flatMap((block) =>
        listOccurrences(block, range).map(({ start, end }) => ({
            block_id: block.id,
            starts_at: start,
            ends_at: end,
            is_weekly: block.weekly_timezone !== null,
        }))
    );
    return occurrences.sort((first, second) => first.starts_at.getTime() - second.starts_at.getTime());
}
