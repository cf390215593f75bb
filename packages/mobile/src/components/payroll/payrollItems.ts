import type { PayrollRow, PayRunDraft, PayStub, RejectedStub } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import { formatDateRange } from '../../utils/timeFormat';
import type { AmountItem } from '../pay/AmountRow';
import { formatStubGames } from '../stubs/stubText';

export function createOwedItem(row: PayrollRow, currency: string, periodEnd: string | undefined): AmountItem {
    return {
        id: row.user_id,
        section: 'Ready to pay',
        title: row.official_name,
        subtitle: joinDetails(
            row.game_count > 0 && formatCount(row.game_count, 'game'),
            row.cancellation_fee_cents > 0 && 'Cancellation fee',
            row.draft_id && 'Draft',
            !row.is_active && 'Former member'
        ),
        amountCents: row.owed_cents,
        currency,
        hasAvatar: true,
        href: { pathname: '/stub-editor', params: { userId: row.user_id, periodEnd } },
    };
}

/** A draft opens in the editor, and an issued stub in its detail screen. */
export function createStubItem(stub: PayStub, section: string): AmountItem {
    return {
        id: stub.id,
        section,
        title: stub.official_name,
        subtitle: formatDateRange(stub.period_start, stub.period_end),
        amountCents: stub.net_cents,
        currency: stub.currency,
        hasAvatar: true,
        href: stub.status === 'draft' ? `/stub-editor?id=${stub.id}` : `/stub/${stub.id}`,
    };
}

function createReadyItem(draft: PayRunDraft): AmountItem {
    const fees = draft.fees_cents > 0 && `${formatMoney(draft.fees_cents, draft.currency)} in fees`;
    const deductions = draft.deductions_cents > 0 && `${formatMoney(draft.deductions_cents, draft.currency)} deducted`;
    return { ...createStubItem(draft, 'Ready to issue'), subtitle: joinDetails(formatStubGames(draft), fees, deductions) };
}

/** The drafts that cannot be issued come first. */
export function createReviewItems(drafts: PayRunDraft[]): AmountItem[] {
    const problemItems = drafts.flatMap((draft) =>
        draft.problem
            ? [{ ...createStubItem(draft, 'Can’t be issued yet'), subtitle: draft.problem.message, amountCents: undefined }]
            : []
    );
    return [...problemItems, ...drafts.filter((draft) => !draft.problem).map(createReadyItem)];
}

export function createRejectedItem({ stub_id, official_name, problem }: RejectedStub, currency: string): AmountItem {
    const isDeleted = official_name === null;
    return {
        id: stub_id,
        section: 'Not issued',
        title: official_name ?? 'Deleted draft',
        subtitle: problem.message,
        currency,
        hasAvatar: true,
        href: isDeleted ? undefined : `/stub-editor?id=${stub_id}`,
    };
}
