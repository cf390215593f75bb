import { randomUUID } from 'node:crypto';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { createNotFoundError } from '../../errors.js';
import type { CreateResult } from '../../routes/defineRoute.js';
import type { CreateStubRequest, PayStub, PayStubDetail, UpdateStubRequest } from '../../schemas/stub.schema.js';
import { type Member, requireMembership } from '../access.service.js';
import { writeAsMember } from '../write/organizationWrite.js';
import { findLineEarnings } from './earnings.js';
import { issueStubs } from './issueStubs.js';
import { requirePayee } from './payees.js';
import { assertDraft, createStubChangedError, describeLine, findLineError, hasSameContent } from './stubRules.js';
import { findStubDetail, getStubDetail, saveDrafts } from './stubStore.js';

/** Only an assigner, or the official of an issued stub, learns that the stub exists. */
async function authorizeReader(db: Database, userId: string, stub: PayStub): Promise<void> {
    const assigner = await db
        .selectFrom('memberships')
        .select('id')
        .where((eb) => eb.and({ org_id: stub.org_id, user_id: userId, role: 'assigner', status: 'active' }))
        .executeTakeFirst();
    if (assigner) return;
    if (stub.user_id !== userId || stub.status !== 'issued') throw createNotFoundError();
    await requireMembership(db, userId, stub.org_id, 'official');
}

export async function getStub(context: AppContext, userId: string, stubId: string): Promise<PayStubDetail> {
    // One snapshot, so that the totals and the lines of a draft agree during a concurrent update.
    const transaction = context.db.transaction().setIsolationLevel('repeatable read');
    return transaction.execute(async (db) => {
        const stub = await db
            .selectFrom('pay_stubs')
            .selectAll()
            .where('id', '=', stubId)
            .executeTakeFirstOrThrow(createNotFoundError);
        await authorizeReader(db, userId, stub);
        return getStubDetail(db, stub.org_id, stubId);
    });
}

export async function createStub(
    context: AppContext,
    caller: Member,
    body: CreateStubRequest
): Promise<CreateResult<PayStubDetail>> {
    const { id = randomUUID(), user_id, period_start, period_end } = body;
    return writeAsMember(context, caller, async (write) => {
        const { db, organization } = write;
        const storedStub = await findStubDetail(db, organization.id, id);
        if (storedStub) return { record: storedStub, isNew: false };

        await requirePayee(db, organization.id, user_id);
        const earnings = await findLineEarnings(db, organization, body.lines);
        const lines = body.lines.map((line) => describeLine(line, earnings));
        const lineError = findLineError(user_id, lines, earnings);
        if (lineError) throw lineError;

        await saveDrafts(write, [{ id, user_id, period_start, period_end, lines }]);
        return { record: await getStubDetail(db, organization.id, id), isNew: true };
    });
}

export async function updateStub(
    context: AppContext,
    caller: Member,
    stubId: string,
    body: UpdateStubRequest
): Promise<PayStubDetail> {
    return writeAsMember(context, caller, async (write) => {
        const { db, organization } = write;
        const stub = await getStubDetail(db, organization.id, stubId);
        assertDraft(stub);

        const earnings = await findLineEarnings(db, organization, body.lines);
        const lines = body.lines.map((line) => describeLine(line, earnings));
        const content = { period_start: body.period_start, period_end: body.period_end, lines };
        if (hasSameContent(stub, content)) return stub;
        if (body.version !== stub.version) throw createStubChangedError(stub);
        const lineError = findLineError(stub.user_id, lines, earnings);
        if (lineError) throw lineError;

        await saveDrafts(write, [{ id: stub.id, user_id: stub.user_id, ...content }]);
        return getStubDetail(db, organization.id, stubId);
    });
}

export async function deleteStub(context: AppContext, caller: Member, stubId: string): Promise<void> {
    await writeAsMember(context, caller, async ({ db, organization }) => {
        assertDraft(await getStubDetail(db, organization.id, stubId));
        await db.deleteFrom('pay_stubs').where('id', '=', stubId).execute();
    });
}

export async function issueStub(context: AppContext, caller: Member, stubId: string, version?: number): Promise<PayStubDetail> {
    return writeAsMember(context, caller, async (write) => {
        const [rejection] = await issueStubs(write, [{ id: stubId, version }]);
        if (rejection) throw rejection.error;
        return getStubDetail(write.db, write.organization.id, stubId);
    });
}
