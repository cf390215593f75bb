import type { Request } from 'express';
import { z } from 'zod';
import type { AppContext } from '../context.js';
import { createNotFoundError } from '../errors.js';
import { idParamsSchema, organizationQuerySchema } from '../schemas/common.schema.js';
import { type Member, requireMembership } from '../services/access.service.js';
import { authenticateToken, type Session } from '../services/session.service.js';
import { authenticateSyncCaller, type SyncCaller } from '../services/sync/syncVersion.js';

interface RouteInput {
    params: unknown;
    query: unknown;
    body: unknown;
}

/** `authenticate` runs before the body is read, `authorize` after the input is validated. */
export interface AccessRule<Identity, Caller> {
    name: 'public' | 'signed_in' | 'assigner';
    authenticate(context: AppContext, request: Request): Promise<Identity>;
    authorize(context: AppContext, identity: Identity, input: RouteInput): Promise<Caller>;
}

type OrganizationTable =
    'organizations' | 'memberships' | 'officiating_roles' | 'league_templates' | 'games' | 'assignments' | 'pay_stubs';

const orgIdInputSchema = z.union([
    z.object({ query: organizationQuerySchema }).transform((input) => input.query.org_id),
    z.object({ body: organizationQuerySchema }).transform((input) => input.body.org_id),
]);

function getBearerToken(request: Request): string {
    return /^Bearer (\S+)$/i.exec(request.get('authorization') ?? '')?.[1] ?? '';
}

async function findRecordOrgId({ db }: AppContext, table: OrganizationTable, id: string): Promise<string> {
    if (table === 'organizations') return id;
    const record = await db.selectFrom(table).select('org_id').where('id', '=', id).executeTakeFirstOrThrow(createNotFoundError);
    return record.org_id;
}

function createAssignerRule(findOrgId: (context: AppContext, input: RouteInput) => Promise<string>): AccessRule<Session, Member> {
    return {
        name: 'assigner',
        authenticate: signedInAccess.authenticate,
        authorize: async (context, session, input) => {
            const orgId = await findOrgId(context, input);
            const organization = await requireMembership(context.db, session.userId, orgId, 'assigner');
            return { ...session, organization, role: 'assigner' };
        },
    };
}

export const publicAccess: AccessRule<null, null> = {
    name: 'public',
    authenticate: async () => null,
    authorize: async () => null,
};

/** Any signed-in user. The service restricts the request to that user's own records. */
export const signedInAccess: AccessRule<Session, Session> = {
    name: 'signed_in',
    authenticate: (context, request) => authenticateToken(context, getBearerToken(request)),
    authorize: async (_context, session) => session,
};

/** As signedInAccess, with the caller's current /sync ETag. */
export const syncAccess: AccessRule<SyncCaller, SyncCaller> = {
    name: 'signed_in',
    authenticate: (context, request) => authenticateSyncCaller(context, getBearerToken(request)),
    authorize: async (_context, caller) => caller,
};

/** An active assigner of the organization named by `org_id` in the query or the body. */
export const assignerAccess = createAssignerRule(async (_context, input) => orgIdInputSchema.parse(input));

/** An active assigner of the organization that owns the row `:id` of `table`. */
export function requireAssignerOf(table: OrganizationTable): AccessRule<Session, Member> {
    return createAssignerRule((context, input) => findRecordOrgId(context, table, idParamsSchema.parse(input.params).id));
}
