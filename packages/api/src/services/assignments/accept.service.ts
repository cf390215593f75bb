import type { AppContext } from '../../context.js';
import { anyOf } from '../../db/operators.js';
import { ApiError, createNotFoundError } from '../../errors.js';
import type {
    AcceptAssignmentsRequest,
    AcceptAssignmentsResult,
    Assignment,
    DisplayedValues,
} from '../../schemas/assignment.schema.js';
import { indexBy } from '../../utils/collections.js';
import { formatDateTime, formatMoney } from '../../utils/format.js';
import { type Organization, requireMembership } from '../access.service.js';
import { type OrganizationWrite, writeToOrganizations } from '../write/organizationWrite.js';
import { acceptRows } from './acceptRows.js';
import { type AssignmentView, loadAssignmentsWhere } from './assignmentView.js';
import { answerAssignment, createClosedError, findOrgIds } from './ownAssignment.js';

type AcceptanceRequest = AcceptAssignmentsRequest['assignments'][number];

function describeChanges(current: AssignmentView, displayed: DisplayedValues, organization: Organization): string[] {
    const sentences = [];
    if (displayed.starts_at && displayed.starts_at.getTime() !== current.starts_at.getTime()) {
        sentences.push(`It now starts ${formatDateTime(current.starts_at, organization.timezone)}.`);
    }
    if (displayed.venue_name !== undefined && displayed.venue_name !== current.venue_name) {
        sentences.push(`The venue is now ${current.venue_name || 'to be announced'}.`);
    }
    if (displayed.rate_cents !== undefined && displayed.rate_cents !== current.rate_cents) {
        sentences.push(`It now pays ${formatMoney(current.rate_cents, organization.currency)}.`);
    }
    return sentences;
}

/** Returns why the row cannot be accepted, or null if it can be or already is. */
function findRefusal(current: AssignmentView, displayed: DisplayedValues, organization: Organization): ApiError | null {
    if (current.status === 'accepted') return null;
    if (!current.can_answer) return createClosedError(current);
    const changes = describeChanges(current, displayed, organization);
    if (changes.length === 0) return null;
    const { starts_at, venue_name, rate_cents } = current;
    return new ApiError('game_changed', ['This game has changed.', ...changes].join(' '), { starts_at, venue_name, rate_cents });
}

export function acceptAssignment(
    context: AppContext,
    userId: string,
    assignmentId: string,
    displayed: DisplayedValues
): Promise<Assignment> {
    return answerAssignment(context, { userId, assignmentId }, async (write, assignment) => {
        const refusal = findRefusal(assignment, displayed, write.organization);
        if (refusal) throw refusal;
        await acceptRows(write, [assignment]);
    });
}

async function findMembershipRefusal(write: OrganizationWrite, userId: string): Promise<ApiError | null> {
    try {
        await requireMembership(write.db, userId, write.organization.id, 'official');
        return null;
    } catch (error) {
        if (error instanceof ApiError) return error;
        throw error;
    }
}

/** Accepts the requested rows that belong to the write's organization. Returns the refusal of each, or null. */
async function acceptInOrganization(
    write: OrganizationWrite,
    userId: string,
    requests: Map<string, AcceptanceRequest>
): Promise<[string, ApiError | null][]> {
    const membershipRefusal = await findMembershipRefusal(write, userId);
    const assignments = await loadAssignmentsWhere(write.db, (eb) =>
        eb('assignments.id', '=', anyOf(requests.keys()))
            .and('assignments.user_id', '=', userId)
            .and('assignments.org_id', '=', write.organization.id)
    );
    const outcomes = assignments.map((row) => ({
        row,
        refusal: membershipRefusal ?? findRefusal(row, requests.get(row.id) ?? {}, write.organization),
    }));
    const acceptableRows = outcomes.filter(({ refusal }) => !refusal).map(({ row }) => row);
    await acceptRows(write, acceptableRows);
    return outcomes.map(({ row, refusal }) => [row.id, refusal]);
}

/** Accepts rows of any of the user's organizations in one transaction. A refused row does not stop the others. */
export async function acceptAssignments(
    context: AppContext,
    userId: string,
    { assignments }: AcceptAssignmentsRequest
): Promise<AcceptAssignmentsResult> {
    const requests = indexBy(assignments, (request) => request.id);
    const ids = [...requests.keys()];
    const notFoundError = createNotFoundError();
    const refusals = new Map<string, ApiError | null>(ids.map((id) => [id, notFoundError]));

    const orgIds = await findOrgIds(context.db, userId, ids);
    await writeToOrganizations(context, { orgIds, actorId: userId }, async (writes) => {
        for (const write of writes) {
            const outcomes = await acceptInOrganization(write, userId, requests);
            outcomes.forEach(([id, refusal]) => refusals.set(id, refusal));
        }
    });
    return {
        accepted_ids: ids.filter((id) => !refusals.get(id)),
        refused: [...refusals].flatMap(([id, error]) =>
            error ? { id, code: error.code, message: error.message, details: error.details } : []
        ),
    };
}
