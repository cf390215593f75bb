import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import type { UpdateMeInput, User } from '../../schemas/user.schema.js';
import type { OrganizationWrite, Transaction } from '../write/organizationWrite.js';
import { writeToUserOrganizations } from '../write/userWrite.js';

function getUser(db: Database, userId: string): Promise<User> {
    return db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
}

/** Sends the socket event to the user and to the crews of their upcoming games, whose screens show the name. */
async function markCrewsChanged({ db, now }: Transaction, writes: OrganizationWrite[], userId: string): Promise<void> {
    const assignments = await db
        .selectFrom('assignments')
        .select(['org_id', 'game_id'])
        .where('user_id', '=', userId)
        .where('is_current', '=', true)
        .where('starts_at', '>', now)
        .execute();
    for (const { organization, changes } of writes) {
        changes.markUserChanged(userId);
        assignments.filter((row) => row.org_id === organization.id).forEach((row) => changes.markGameChanged(row.game_id));
    }
}

export async function updateProfile(context: AppContext, userId: string, input: UpdateMeInput): Promise<User> {
    const user = await getUser(context.db, userId);
    const isRename = input.display_name !== undefined && input.display_name !== user.display_name;

    if (isRename) {
        // The name is part of other members' /sync, whose ETag follows the organizations' data_version.
        await writeToUserOrganizations(context, { userId, includesInvites: false }, async (writes, transaction) => {
            await transaction.db.updateTable('users').set(input).where('id', '=', userId).execute();
            await markCrewsChanged(transaction, writes, userId);
        });
    } else if (input.notifications_enabled !== undefined) {
        const { notifications_enabled } = input;
        await context.db.updateTable('users').set({ notifications_enabled }).where('id', '=', userId).execute();
    }
    return getUser(context.db, userId);
}
