import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import { createFieldError, createNotFoundError } from '../../errors.js';
import type { Membership, Qualifications } from '../../schemas/membership.schema.js';
import type { Member } from '../access.service.js';
import { type OrganizationWrite, writeAsMember } from '../write/organizationWrite.js';
import { getMembership, selectMemberships } from './membershipQueries.js';

async function areAllInOrganization(
    { db, organization }: OrganizationWrite,
    table: 'memberships' | 'officiating_roles',
    ids: string[]
): Promise<boolean> {
    const rows = await db
        .selectFrom(table)
        .select('id')
        .where('org_id', '=', organization.id)
        .where('id', '=', anyOf(ids))
        .execute();
    return rows.length === new Set(ids).size;
}

async function saveQualifications(
    write: OrganizationWrite,
    membershipIds: string[],
    qualifications: Qualifications
): Promise<void> {
    if (!(await areAllInOrganization(write, 'memberships', membershipIds))) throw createNotFoundError();
    if (!(await areAllInOrganization(write, 'officiating_roles', qualifications.qualified_role_ids ?? []))) {
        throw createFieldError('qualified_role_ids', 'One of those roles no longer exists.');
    }
    if (Object.keys(qualifications).length === 0) return;
    await write.db.updateTable('memberships').set(qualifications).where('id', '=', anyOf(membershipIds)).execute();
}

export function updateMembership(
    context: AppContext,
    caller: Member,
    membershipId: string,
    qualifications: Qualifications
): Promise<Membership> {
    return writeAsMember(context, caller, async (write) => {
        await saveQualifications(write, [membershipId], qualifications);
        return getMembership(write.db, membershipId);
    });
}

/** Sets the given fields on all of `membershipIds`, or on none if one belongs to another organization. */
export function updateMemberships(
    context: AppContext,
    caller: Member,
    membershipIds: string[],
    qualifications: Qualifications
): Promise<Membership[]> {
    return writeAsMember(context, caller, async (write) => {
        await saveQualifications(write, membershipIds, qualifications);
        return selectMemberships(write.db).where('memberships.id', '=', anyOf(membershipIds)).execute();
    });
}
