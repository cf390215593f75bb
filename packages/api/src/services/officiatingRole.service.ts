import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../config/database.js';
import type { AppContext } from '../context.js';
import { createNameTakenError, createNotFoundError } from '../errors.js';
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

async function requireUnusedName({ db, organization }: OrganizationWrite, name: string, ownRoleId?: string): Promise<void> {
    const role = await db
        .selectFrom('officiating_roles')
        .select(['id', 'name'])
        .where('org_id', '=', organization.id)
        .where('retired_at', 'is', null)
        .where(sql<boolean>`lower(name) = lower(${name})`)
        .executeTakeFirst();
    if (!role || role.id === ownRoleId) return;
    throw createNameTakenError(`You already have a role named ${role.name}.`);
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

        await requireUnusedName(write, input.name);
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
        await requireUnusedName(write, input.name, roleId);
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
