import type { AppContext } from '../../context.js';
import { createFieldError } from '../../errors.js';
import { MAX_LINE_COUNT, PERIOD_ORDER_MESSAGE, type StubPreview, type StubPreviewQuery } from '../../schemas/stub.schema.js';
import { sumBy } from '../../utils/collections.js';
import { getLocalDate } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import { createEarningLine, type Earning, findUnpaidEarnings, getEarliestGameDate } from './earnings.js';
import { requirePayee } from './payees.js';
import { attachLines, findLatestDrafts } from './stubStore.js';

/** The lines with which a new stub starts. The default period runs from the earliest unpaid game through today. */
export async function previewStub(
    { db, clock }: AppContext,
    organization: Organization,
    query: StubPreviewQuery
): Promise<StubPreview> {
    const userId = query.user_id;
    const payee = await requirePayee(db, organization.id, userId);
    const periodEnd = query.period_end ?? getLocalDate(clock.now(), organization.timezone);
    const earnings = await findUnpaidEarnings(db, organization, { periodEnd, userId });
    const periodStart = query.period_start ?? getEarliestGameDate(earnings) ?? periodEnd;
    if (periodStart > periodEnd) throw createFieldError('period_end', PERIOD_ORDER_MESSAGE);

    const isBeforePeriod = (earning: Earning): boolean => earning.earned_cents > 0 && earning.game_date < periodStart;
    const earlierEarnings = earnings.filter(isBeforePeriod);
    const periodEarnings = earnings.filter((earning) => !isBeforePeriod(earning));
    const [draft] = await attachLines(db, await findLatestDrafts(db, organization.id, [userId]));
    return {
        user_id: userId,
        official_name: payee.name,
        period_start: periodStart,
        period_end: periodEnd,
        lines: periodEarnings.slice(0, MAX_LINE_COUNT).map(createEarningLine),
        unpaid_before_period: {
            game_count: earlierEarnings.length,
            amount_cents: sumBy(earlierEarnings, (earning) => earning.earned_cents),
            earliest_date: getEarliestGameDate(earlierEarnings) ?? null,
        },
        draft: draft ?? null,
    };
}
