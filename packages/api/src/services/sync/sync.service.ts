import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import type { MemberRole } from '../../db/schema.generated.js';
import type { Membership } from '../../schemas/membership.schema.js';
import type { Sync } from '../../schemas/sync.schema.js';
import { selectOwnMemberships } from '../members/membershipQueries.js';
import { loadSchedule } from './syncSchedule.js';
import { loadStubs } from './syncStubs.js';
import { loadUserWithEtag, type SyncCaller } from './syncVersion.js';

export interface SyncResult {
    etag: string;
    /** Undefined if the caller's copy is current. */
    payload?: Sync;
}

function getActiveOrgIds(memberships: Membership[], role?: MemberRole): string[] {
    return memberships.filter((row) => row.status === 'active' && (!role || row.role === role)).map((row) => row.org_id);
}

function loadOrganizations(db: Database, memberships: Membership[]): Promise<Sync['organizations']> {
    const assignerEmails = sql<string[]>`ARRAY(
        SELECT invited_email FROM memberships
        WHERE org_id = organizations.id AND role = 'assigner' AND status = 'active'
            AND organizations.id = ${anyOf(getActiveOrgIds(memberships))}
        ORDER BY created_at, id
    )`;
    return db
        .selectFrom('organizations')
        .selectAll()
        .select(assignerEmails.as('assigner_emails'))
        .where('id', '=', anyOf(memberships.map((membership) => membership.org_id)))
        .orderBy('name')
        .orderBy('id')
        .execute();
}

/** Officials get no base rates, from which they could read what their crew partners earn. */
async function loadRoles(db: Database, memberships: Membership[]): Promise<Sync['officiating_roles']> {
    const roles = await db
        .selectFrom('officiating_roles')
        .selectAll()
        .where('org_id', '=', anyOf(getActiveOrgIds(memberships)))
        .orderBy('sort_index')
        .execute();
    const assignerOrgIds = getActiveOrgIds(memberships, 'assigner');
    return roles.map((role) => (assignerOrgIds.includes(role.org_id) ? role : { ...role, base_rate_cents: null }));
}

async function loadSnapshot(db: Database, userId: string, now: Date): Promise<SyncResult> {
    const { user, etag } = await loadUserWithEtag(db, userId);
    const memberships = await selectOwnMemberships(db, userId)
        .where('memberships.status', 'in', ['active', 'invited'])
        .orderBy('memberships.created_at')
        .orderBy('memberships.id')
        .execute();
    const organizations = await loadOrganizations(db, memberships);
    const roles = await loadRoles(db, memberships);

    const officialOrgIds = getActiveOrgIds(memberships, 'official');
    const officialOrganizations = organizations.filter((organization) => officialOrgIds.includes(organization.id));
    const schedule = await loadSchedule(db, userId, officialOrgIds, now);
    const pay = await loadStubs(db, userId, officialOrganizations, now);
    return { etag, payload: { user, organizations, memberships, officiating_roles: roles, ...schedule, ...pay } };
}

/** Returns the user's own data as one consistent snapshot, unless `cachedEtag` is still current. */
export async function getSync({ db, clock }: AppContext, caller: SyncCaller, cachedEtag?: string): Promise<SyncResult> {
    if (caller.etag === cachedEtag) return { etag: cachedEtag };
    return db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute((snapshot) => loadSnapshot(snapshot, caller.userId, clock.now()));
}
