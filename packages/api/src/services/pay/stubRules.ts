import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../errors.js';
import type { LineContent, LineInput, PayStub, PayStubDetail } from '../../schemas/stub.schema.js';
import { sumBy } from '../../utils/collections.js';
import type { Earning } from './earnings.js';

export interface StubContent {
    period_start: string;
    period_end: string;
    lines: LineContent[];
}

type StubTotals = Pick<PayStub, 'gross_cents' | 'deductions_cents' | 'net_cents' | 'game_count'>;
type EarningsById = ReadonlyMap<string, Earning>;
type LineProblem = { code: 'invalid_base_line' | 'assignment_paid'; reason: string };

export function calculateTotals(lines: LineContent[]): StubTotals {
    const gross_cents = sumBy(lines, (line) => (line.kind === 'deduction' ? 0 : line.amount_cents));
    const deductions_cents = sumBy(lines, (line) => (line.kind === 'deduction' ? line.amount_cents : 0));
    const game_count = lines.filter((line) => line.kind === 'base').length;
    return { gross_cents, deductions_cents, net_cents: gross_cents - deductions_cents, game_count };
}

/** Adds the current game date and role to a line. */
export function describeLine({ kind, label, amount_cents, assignment_id }: LineInput, earnings: EarningsById): LineContent {
    const earning = assignment_id ? earnings.get(assignment_id) : undefined;
    const details = { game_date: earning?.game_date ?? null, role_name: earning?.role_name ?? null };
    return { kind, label, amount_cents, assignment_id: assignment_id ?? null, ...details };
}

function getComparableContent({ period_start, period_end, lines }: StubContent): unknown[] {
    const lineValues = lines.map((line) => [line.kind, line.label, line.amount_cents, line.assignment_id]);
    return [period_start, period_end, lineValues];
}

/** Compares what an assigner enters, and ignores the game dates and roles that the server adds. */
export function hasSameContent(first: StubContent, second: StubContent): boolean {
    return isDeepStrictEqual(getComparableContent(first), getComparableContent(second));
}

function createInvalidLineProblem(reason: string): LineProblem {
    return { code: 'invalid_base_line', reason };
}

function findLineProblem(line: LineContent, userId: string, earning: Earning | undefined): LineProblem | null {
    if (line.kind === 'deduction') return createInvalidLineProblem('is a deduction, which can’t be tied to a game');
    if (earning?.user_id !== userId) return createInvalidLineProblem('isn’t one of this official’s games');

    const payableCents = line.kind === 'base' ? earning.earned_cents : earning.cancellation_fee_cents;
    if (payableCents === 0 && line.kind === 'fee') return createInvalidLineProblem('is tied to a game with no cancellation fee');
    if (payableCents === 0) return createInvalidLineProblem('isn’t a paid game that this official accepted and worked');
    if (earning.paid_stub_id) return { code: 'assignment_paid', reason: 'is already on an issued stub' };
    if (line.amount_cents !== payableCents) return createInvalidLineProblem('doesn’t match the amount agreed for that game');
    return null;
}

/** Returns the error for the first line that `userId` cannot be paid for. */
export function findLineError(userId: string, lines: LineContent[], earnings: EarningsById): ApiError | null {
    const seenAssignmentIds = new Set<string | null>();
    for (const [index, line] of lines.entries()) {
        if (line.kind !== 'base' && line.assignment_id === null) continue;

        const problem = seenAssignmentIds.has(line.assignment_id)
            ? createInvalidLineProblem('is on this stub twice')
            : findLineProblem(line, userId, earnings.get(line.assignment_id ?? ''));
        if (problem) {
            const message = `“${line.label}” ${problem.reason}.`;
            const fields = [{ field: `lines.${index}`, message }];
            return new ApiError(problem.code, message, { fields, assignment_id: line.assignment_id });
        }
        seenAssignmentIds.add(line.assignment_id);
    }
    return null;
}

/** Returns the reason why `draft` cannot be issued. */
export function findIssueError(draft: PayStubDetail, earnings: EarningsById): ApiError | null {
    if (draft.lines.length === 0) return new ApiError('empty_stub', 'This stub has no lines. Add one before you issue it.');
    const lineError = findLineError(draft.user_id, draft.lines, earnings);
    if (lineError) return lineError;
    if (draft.net_cents >= 0) return null;
    return new ApiError('negative_net', 'Deductions are more than the pay. Lower them, or keep the draft for their next pay run.', {
        net_cents: draft.net_cents,
    });
}

export function createStubChangedError(stub: PayStub): ApiError {
    return new ApiError('stub_changed', 'This draft has changed since you opened it. Review it again.', { version: stub.version });
}

export function assertDraft(stub: PayStub): void {
    if (stub.status === 'draft') return;
    throw new ApiError('stub_issued', 'This stub has been issued and can’t be changed. Put a correction on a new stub.');
}
