import { anyOf } from '../../db/operators.js';
import { type ApiError, createNotFoundError } from '../../errors.js';
import type { PayStubDetail } from '../../schemas/stub.schema.js';
import { indexBy } from '../../utils/collections.js';
import { nameForAssigner } from '../games/officials.js';
import type { OrganizationWrite } from '../write/organizationWrite.js';
import { type Earning, findLineEarnings } from './earnings.js';
import { createStubChangedError, describeLine, findIssueError } from './stubRules.js';
import { attachLines, findStubs, replaceLines } from './stubStore.js';

export interface IssueRequest {
    id: string;
    /** The version that the assigner reviewed. */
    version?: number;
}

interface IssueRejection {
    stubId: string;
    officialName: string | null;
    error: ApiError;
}

function hasOutdatedDetails(draft: PayStubDetail, earnings: Map<string, Earning>): boolean {
    return draft.lines.some((line) => {
        const current = describeLine(line, earnings);
        return current.game_date !== line.game_date || current.role_name !== line.role_name;
    });
}

/** Marks the draft's earnings as paid, so that a later draft of the same request cannot pay them again. */
function markEarningsPaid(draft: PayStubDetail, earnings: Map<string, Earning>): void {
    for (const { assignment_id } of draft.lines) {
        const earning = assignment_id ? earnings.get(assignment_id) : undefined;
        if (earning) earning.paid_stub_id = draft.id;
    }
}

async function markIssued(write: OrganizationWrite, drafts: PayStubDetail[], earnings: Map<string, Earning>): Promise<void> {
    if (drafts.length === 0) return;
    const { db, organization } = write;
    const stubIds = anyOf(drafts.map((draft) => draft.id));
    await write.lockUsers(drafts.map((draft) => draft.user_id));

    const refreshedDrafts = drafts
        .filter((draft) => hasOutdatedDetails(draft, earnings))
        .map(({ id, lines }) => ({ id, lines: lines.map((line) => describeLine(line, earnings)) }));
    await replaceLines(db, refreshedDrafts);
    await db
        .updateTable('pay_stubs')
        .from('users')
        .set({ status: 'issued', issued_at: write.now, official_name: nameForAssigner, organization_name: organization.name })
        .whereRef('users.id', '=', 'pay_stubs.user_id')
        .where('pay_stubs.id', '=', stubIds)
        .execute();
    await db
        .updateTable('assignments')
        .from('pay_lines')
        .set((eb) => ({ paid_stub_id: eb.ref('pay_lines.stub_id') }))
        .whereRef('pay_lines.assignment_id', '=', 'assignments.id')
        .where('pay_lines.stub_id', '=', stubIds)
        .execute();
    for (const draft of drafts) write.changes.notifyUser(draft.user_id, { type: 'stub_issued', stub_id: draft.id });
}

function findRequestError(request: IssueRequest, draft: PayStubDetail, earnings: Map<string, Earning>): ApiError | null {
    const isStale = request.version !== undefined && request.version !== draft.version;
    return isStale ? createStubChangedError(draft) : findIssueError(draft, earnings);
}

/**
 * Revalidates the requested drafts and issues the valid ones, with a fixed number of queries. Returns the others.
 * A stub that is already issued is skipped, so a retry neither fails nor notifies.
 */
export async function issueStubs(write: OrganizationWrite, requests: IssueRequest[]): Promise<IssueRejection[]> {
    const { db, organization } = write;
    const requestsById = indexBy(requests, (request) => request.id);
    const stubs = await attachLines(db, await findStubs(db, organization.id, [...requestsById.keys()]));
    const stubsById = indexBy(stubs, (stub) => stub.id);
    const lines = stubs.flatMap((stub) => stub.lines);
    const earnings = await findLineEarnings(db, organization, lines);

    const validDrafts: PayStubDetail[] = [];
    const rejections: IssueRejection[] = [];
    for (const request of requestsById.values()) {
        const stub = stubsById.get(request.id);
        if (stub?.status === 'issued') continue;

        const error = stub ? findRequestError(request, stub, earnings) : createNotFoundError();
        if (error) {
            rejections.push({ stubId: request.id, officialName: stub?.official_name ?? null, error });
        } else if (stub) {
            markEarningsPaid(stub, earnings);
            validDrafts.push(stub);
        }
    }
    await markIssued(write, validDrafts, earnings);
    return rejections;
}
