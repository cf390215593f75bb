import { randomUUID } from 'node:crypto';
import type { Database } from '../../config/database.js';
import type { AppContext } from '../../context.js';
import { createFieldError } from '../../errors.js';
import type { DraftPayRunRequest, PayRun, PayRunResult } from '../../schemas/payroll.schema.js';
import { type LineContent, MAX_LINE_COUNT, type PayStubDetail, PERIOD_ORDER_MESSAGE } from '../../schemas/stub.schema.js';
import { groupBy, indexBy, sumBy } from '../../utils/collections.js';
import { getLocalDate } from '../../utils/time.js';
import type { Member, Organization } from '../access.service.js';
import { writeAsMember } from '../write/organizationWrite.js';
import { createEarningLine, type Earning, findLineEarnings, findUnpaidEarnings, getEarliestGameDate } from './earnings.js';
import { type IssueRequest, issueStubs } from './issueStubs.js';
import { findIssueError, hasSameContent, type StubContent } from './stubRules.js';
import { attachLines, type Draft, findLatestDrafts, findStubs, saveDrafts } from './stubStore.js';

interface PayRunPeriod {
    start?: string;
    end: string;
}

function getManualLines(draft: PayStubDetail | undefined): LineContent[] {
    return draft?.lines.filter((line) => line.assignment_id === null) ?? [];
}

/** The period starts earlier than `period.start` if it has to cover an older unpaid game. */
function buildDraftContent(earnings: Earning[], period: PayRunPeriod, manualLines: LineContent[]): StubContent {
    // Earnings that exceed the line limit remain unpaid and go on the next stub.
    const earningLines = earnings.slice(0, MAX_LINE_COUNT - manualLines.length).map(createEarningLine);
    const requestedStart = period.start ?? period.end;
    const earliestDate = getEarliestGameDate(earnings) ?? requestedStart;
    return {
        period_start: earliestDate < requestedStart ? earliestDate : requestedStart,
        period_end: period.end,
        lines: [...earningLines, ...manualLines],
    };
}

/** Returns the drafts to save. An unchanged draft is left out and keeps its version. */
async function planDrafts(db: Database, organization: Organization, period: PayRunPeriod): Promise<Draft[]> {
    const earnings = await findUnpaidEarnings(db, organization, { periodEnd: period.end });
    const earningsByUserId = groupBy(earnings, (earning) => earning.user_id);
    const existingDrafts = await attachLines(db, await findLatestDrafts(db, organization.id));
    const existingByUserId = indexBy(existingDrafts, (draft) => draft.user_id);

    const earningDrafts = [...earningsByUserId].map(([userId, userEarnings]) => {
        const existing = existingByUserId.get(userId);
        const content = buildDraftContent(userEarnings, period, getManualLines(existing));
        return { id: existing?.id ?? randomUUID(), user_id: userId, ...content };
    });
    const adjustmentDrafts = existingDrafts
        .filter((draft) => !earningsByUserId.has(draft.user_id) && draft.period_end <= period.end)
        .map((draft) => ({ ...draft, lines: getManualLines(draft) }));
    return [...earningDrafts, ...adjustmentDrafts].filter((draft) => {
        const existing = existingByUserId.get(draft.user_id);
        return !existing || !hasSameContent(existing, draft);
    });
}

/** Each official's newest draft that ends by `periodEnd`, by name, with the reason if it cannot be issued. */
async function reviewDrafts(db: Database, organization: Organization, periodEnd: string): Promise<PayRun> {
    const latestDrafts = await findLatestDrafts(db, organization.id);
    const periodDrafts = latestDrafts
        .filter((draft) => draft.period_end <= periodEnd)
        .sort((first, second) => first.official_name.localeCompare(second.official_name, 'en'));
    const details = await attachLines(db, periodDrafts);
    const lines = details.flatMap((draft) => draft.lines);
    const earnings = await findLineEarnings(db, organization, lines);

    const drafts = details.map((draft) => ({
        ...draft,
        fees_cents: sumBy(draft.lines, (line) => (line.kind === 'fee' ? line.amount_cents : 0)),
        problem: findIssueError(draft, earnings),
    }));
    const readyDrafts = drafts.filter((draft) => draft.problem === null);
    return {
        currency: organization.currency,
        period_end: periodEnd,
        ready_count: readyDrafts.length,
        ready_net_cents: sumBy(readyDrafts, (draft) => draft.net_cents),
        drafts,
    };
}

export async function getPayRun({ db, clock }: AppContext, organization: Organization, periodEnd?: string): Promise<PayRun> {
    return reviewDrafts(db, organization, periodEnd ?? getLocalDate(clock.now(), organization.timezone));
}

export async function draftPayRun(context: AppContext, caller: Member, body: DraftPayRunRequest): Promise<PayRun> {
    return writeAsMember(context, caller, async (write) => {
        const { db, organization } = write;
        const period = { start: body.period_start, end: body.period_end ?? getLocalDate(write.now, organization.timezone) };
        if (period.start && period.start > period.end) throw createFieldError('period_end', PERIOD_ORDER_MESSAGE);

        await saveDrafts(write, await planDrafts(db, organization, period));
        return reviewDrafts(db, organization, period.end);
    });
}

export async function issuePayRun(context: AppContext, caller: Member, requests: IssueRequest[]): Promise<PayRunResult> {
    return writeAsMember(context, caller, async (write) => {
        const rejections = await issueStubs(write, requests);
        const stubIds = requests.map((request) => request.id);
        const stubs = await findStubs(write.db, write.organization.id, stubIds);
        const issued = stubs.filter((stub) => stub.status === 'issued');
        return {
            issued_net_cents: sumBy(issued, (stub) => stub.net_cents),
            issued,
            rejected: rejections.map(({ stubId, officialName, error }) => ({
                stub_id: stubId,
                official_name: officialName,
                problem: error,
            })),
        };
    });
}
