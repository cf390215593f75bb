import { sql } from 'kysely';
import type { AppContext } from '../context.js';
import type { Member } from './access.service.js';
import { type OrganizationWrite, writeAsMember } from './write/organizationWrite.js';

/** Deleting an official's only qualified role would leave an empty list, which means every role, so that counts as a use. */
async function isRoleInUse({ db, organization }: OrganizationWrite, roleId: string): Promise<boolean> {
    const assignments = db
        .selectFrom('assignments')
        .select('id')
        .where('org_id', '=', organization.id)
        .where('officiating_role_id', '=', roleId);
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
