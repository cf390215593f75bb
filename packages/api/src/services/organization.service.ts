import type { Database } from '../config/database.js';
import type { AppContext } from '../context.js';
import { ApiError, createNotFoundError } from '../errors.js';
import type { CreateResult } from '../routes/defineRoute.js';
import type { CreateOrganizationInput, OrganizationDetail, UpdateOrganizationInput } from '../schemas/organization.schema.js';
import { publishChange } from '../websocket/channel.js';
import { type Member, type Organization, requireMembership } from './access.service.js';
import { type Transaction, writeAsMember, writeToOrganizations } from './write/organizationWrite.js';
import { lockAccount } from './write/userWrite.js';

async function insertOrganization(
    { db, now }: Transaction,
    userId: string,
    email: string,
    input: CreateOrganizationInput
): Promise<Organization> {
    const organization = await db
        .insertInto('organizations')
        .values({ ...input, created_by: userId, created_at: now })
        .onConflict((conflict) => conflict.column('id').doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(createNotFoundError);
    await db
        .insertInto('memberships')
        .values({
            org_id: organization.id,
            user_id: userId,
            role: 'assigner',
            status: 'active',
            invited_email: email,
            invited_at: now,
            created_at: now,
        })
        .execute();
    await publishChange(db, organization.id, [userId]);
    return organization;
}

async function findOrganization(db: Database, orgId: string): Promise<Organization | undefined> {
    return db.selectFrom('organizations').selectAll().where('id', '=', orgId).executeTakeFirst();
}

/** Creates the organization with the user as its first assigner. */
export function createOrganization(
    context: AppContext,
    userId: string,
    input: CreateOrganizationInput
): Promise<CreateResult<Organization>> {
    // There is no organization row to lock yet. The user's lock serializes retries and excludes account deletion.
    return writeToOrganizations(context, { orgIds: [], actorId: userId }, async (_writes, transaction) => {
        const email = await lockAccount(transaction, userId);
        const stored = input.id === undefined ? undefined : await findOrganization(transaction.db, input.id);
        if (!stored) return { record: await insertOrganization(transaction, userId, email, input), isNew: true };
        if (stored.created_by !== userId) throw createNotFoundError();
        return { record: await requireMembership(transaction.db, userId, stored.id, 'assigner'), isNew: false };
    });
}

/** True once a rate snapshot or a stub holds an amount in the organization's currency. */
async function isCurrencyLocked(db: Database, orgId: string): Promise<boolean> {
    const rateSnapshots = db
        .selectFrom('games')
        .innerJoin('assignments', 'assignments.game_id', 'games.id')
        .select('assignments.id')
        .where('games.org_id', '=', orgId)
        .where('assignments.rate_cents_snapshot', 'is not', null);
    const stubs = db.selectFrom('pay_stubs').select('id').where('org_id', '=', orgId);
    const firstAmount = await rateSnapshots.unionAll(stubs).limit(1).executeTakeFirst();
    return firstAmount !== undefined;
}

export async function getOrganizationDetail(db: Database, organization: Organization): Promise<OrganizationDetail> {
    return { ...organization, is_currency_locked: await isCurrencyLocked(db, organization.id) };
}

export function updateOrganization(
    context: AppContext,
    caller: Member,
    input: UpdateOrganizationInput
): Promise<OrganizationDetail> {
    return writeAsMember(context, caller, async ({ db, organization, changes }) => {
        const stored = await getOrganizationDetail(db, organization);
        const { name, currency, timezone, reminders_enabled } = { ...stored, ...input };
        if (stored.is_currency_locked && currency !== stored.currency) {
            throw new ApiError('currency_locked', 'The currency can’t change once a game is accepted or a pay stub exists.', {
                currency: stored.currency,
            });
        }
        await db
            .updateTable('organizations')
            .set({ name, currency, timezone, reminders_enabled })
            .where('id', '=', organization.id)
            .execute();
        changes.markAllMembersChanged();
        return { ...stored, ...input };
    });
}
