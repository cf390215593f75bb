import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../config/database.js';
import type { AppContext } from '../context.js';
import { ApiError, createNotFoundError } from '../errors.js';
import type { CreateResult } from '../routes/defineRoute.js';
import type {
    CreateOfficiatingRoleInput,
    OfficiatingRole,
    OfficiatingRoleQuery,
    UpdateOfficiatingRoleInput,
} from '../schemas/officiatingRole.schema.js';
import { createPage, type Page, parseCursor } from '../utils/pagination.js';
import type { Member } from './access.service.js';
import { type OrganizationWrite, writeAsMember } from './write/organizationWrite.js';

const sortKeySchema = z.tuple([z.int()]);

/** Lists the roles that are not retired, in creation order. */
export async function listOfficiatingRoles(db: Database, query: OfficiatingRoleQuery): Promise<Page<OfficiatingRole>> {
    const [lastSortIndex] = parseCursor(query.cursor, sortKeySchema) ?? [0];
    const roles = await db
        .selectFrom('officiating_roles')
        .selectAll()
        .where('org_id', '=', query.org_id)
        .where('retired_at', 'is', null)
        .where('sort_index', '>', lastSortIndex)
        .orderBy('sort_index')
        .limit(query.limit + 1)
        .execute();
    return createPage(roles, query.limit, (role) => [role.sort_index]);
}

async function refuseDuplicateName({ db, organization }: OrganizationWrite, name: string, ownRoleId?: string): Promise<void> {
    const role = await db
        .selectFrom('officiating_roles')
        .select(['id', 'name'])
        .where('org_id', '=', organization.id)
        .where('retired_at', 'is', null)
        .where(sql<boolean>`lower(name) = lower(${name})`)
        .executeTakeFirst();
    if (!role || role.id === ownRoleId) return;
    const message = `You already have a role named ${role.name}.`;
    throw new ApiError('name_taken', message, { fields: [{ field: 'name', message }] });
}

export function createOfficiatingRole(
    context: AppContext,
    caller: Member,
    input: CreateOfficiatingRoleInput
): Promise<CreateResult<OfficiatingRole>> {
    return writeAsMember(context, caller, async (write) => {
        const stored = await write.db
            .selectFrom('officiating_roles')
            .selectAll()
            .where('org_id', '=', write.organization.id)
            .where('id', '=', input.id ?? null)
            .executeTakeFirst();
        if (stored) return { record: stored, isNew: false };

        await refuseDuplicateName(write, input.name);
        const record = await write.db
            .insertInto('officiating_roles')
            .values({ ...input, org_id: write.organization.id })
            // A conflict means that the id belongs to another organization.
            .onConflict((conflict) => conflict.column('id').doNothing())
            .returningAll()
            .executeTakeFirstOrThrow(createNotFoundError);
        return { record, isNew: true };
    });
}

export function updateOfficiatingRole(
    context: AppContext,
    caller: Member,
    roleId: string,
    input: UpdateOfficiatingRoleInput
): Promise<OfficiatingRole> {
    return writeAsMember(context, caller, async (write) => {
        await refuseDuplicateName(write, input.name, roleId);
        // Officials see the role's name, and its rate on pending slots.
        write.changes.markAllMembersChanged();
        return write.db
            .updateTable('officiating_roles')
            .set(input)
            .where('id', '=', roleId)
            .returningAll()
            .executeTakeFirstOrThrow(createNotFoundError);
    });
}

/** Deleting an official's only qualified role would leave an empty list, which means every role, so that counts as a use. */
async function isRoleInUse({ db, organization }: OrganizationWrite, roleId: string): Promise<boolean> {
    const assignments = db
        .selectFrom('games')
        .innerJoin('assignments', 'assignments.game_id', 'games.id')
        .select('assignments.id')
        .where('games.org_id', '=', organization.id)
        .where('assignments.officiating_role_id', '=', roleId);
    const soleQualifications = db
        .selectFrom('memberships')
        .select('id')
        .where('org_id', '=', organization.id)
        .where(sql<boolean>`qualified_role_ids = ARRAY[${roleId}::uuid]`);
    const firstUse = await assignments.unionAll(soleQualifications).limit(1).executeTakeFirst();
    return firstUse !== undefined;
}

async function removeRoleFromTemplates({ db, organization }: OrganizationWrite, roleId: string): Promise<void> {
    await db.deleteFrom('league_template_rates').where('officiating_role_id', '=', roleId).execute();
    await db
        .updateTable('league_templates')
        .set({ crew_role_ids: sql`array_remove(crew_role_ids, ${roleId})` })
        .where('org_id', '=', organization.id)
        .where(sql<boolean>`${roleId} = any(crew_role_ids)`)
        .execute();
}

async function deleteUnusedRole({ db, organization }: OrganizationWrite, roleId: string): Promise<void> {
    await db
        .updateTable('memberships')
        .set({ qualified_role_ids: sql`array_remove(qualified_role_ids, ${roleId})` })
        .where('org_id', '=', organization.id)
        .where(sql<boolean>`${roleId} = any(qualified_role_ids)`)
        .execute();
    await db.deleteFrom('officiating_roles').where('id', '=', roleId).execute();
}

async function retireRole({ db, now }: OrganizationWrite, roleId: string): Promise<void> {
    await db
        .updateTable('officiating_roles')
        .set({ retired_at: now })
        .where('id', '=', roleId)
        .where('retired_at', 'is', null)
        .execute();
}

/** Retires a role that is in use, which its games keep, and deletes any other. */
export function removeOfficiatingRole(context: AppContext, caller: Member, roleId: string): Promise<void> {
    return writeAsMember(context, caller, async (write) => {
        await removeRoleFromTemplates(write, roleId);
        if (await isRoleInUse(write, roleId)) await retireRole(write, roleId);
        else await deleteUnusedRole(write, roleId);
        write.changes.markAllMembersChanged();
    });
}
