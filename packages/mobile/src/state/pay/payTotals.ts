import { sumBy } from '../../utils/numbers';
import { getLocalDate } from '../../utils/time';
import type { Game, OwnAssignment, PayLineInput, PayStub } from '../api/endpoints.generated';
import type { SyncedOrganization } from '../session/memberSelectors';

/** An assignment that is on no stub yet. An `unconfirmed` one was worked, and becomes payable once it is accepted. */
export interface UnpaidGame {
    kind: 'expected' | 'cancellation_fee' | 'unconfirmed';
    amountCents: number;
    assignment: OwnAssignment;
    game: Game;
    organization: SyncedOrganization;
}

export interface PayRecords {
    organizations: SyncedOrganization[];
    unpaidGames: UnpaidGame[];
    stubs: PayStub[];
}

export interface PayTotals {
    currency: string;
    year: string;
    expectedCents: number;
    gameCount: number;
    cancellationFeeCents: number;
    paidCents: number;
    stubCount: number;
}

export type StubTotals = Pick<PayStub, 'gross_cents' | 'deductions_cents' | 'net_cents'>;

function getLocalYear(instant: string | number, timezone: string): string {
    return getLocalDate(instant, timezone).slice(0, 4);
}

/** `paidCents` covers the calendar year that contains `now` in the organization's time zone. */
export function calculateOrganizationTotals(records: PayRecords, organization: SyncedOrganization, now: number): PayTotals {
    const { id, currency, timezone } = organization;
    const year = getLocalYear(now, timezone);
    const unpaidGames = records.unpaidGames.filter((unpaid) => unpaid.organization.id === id);
    const expectedGames = unpaidGames.filter(({ kind }) => kind === 'expected');
    const canceledGames = unpaidGames.filter(({ kind }) => kind === 'cancellation_fee');
    const stubs = records.stubs.filter(
        ({ org_id, issued_at }) => org_id === id && issued_at !== null && getLocalYear(issued_at, timezone) === year
    );
    return {
        currency,
        year,
        expectedCents: sumBy(expectedGames, (unpaid) => unpaid.amountCents),
        gameCount: expectedGames.length,
        cancellationFeeCents: sumBy(canceledGames, (unpaid) => unpaid.amountCents),
        paidCents: sumBy(stubs, (stub) => stub.net_cents),
        stubCount: stubs.length,
    };
}

function addTotals(first: PayTotals, second: PayTotals): PayTotals {
    return {
        ...first,
        expectedCents: first.expectedCents + second.expectedCents,
        gameCount: first.gameCount + second.gameCount,
        cancellationFeeCents: first.cancellationFeeCents + second.cancellationFeeCents,
        paidCents: first.paidCents + second.paidCents,
        stubCount: first.stubCount + second.stubCount,
    };
}

/** One entry per currency. Around midnight on December 31, organizations in different years stay separate too. */
export function calculateCurrencyTotals(records: PayRecords, now: number): PayTotals[] {
    const totalsByKey = new Map<string, PayTotals>();
    for (const organization of records.organizations) {
        const totals = calculateOrganizationTotals(records, organization, now);
        const key = `${totals.currency} ${totals.year}`;
        const previousTotals = totalsByKey.get(key);
        totalsByKey.set(key, previousTotals ? addTotals(previousTotals, totals) : totals);
    }
    return [...totalsByKey.values()];
}

/** The editor's preview of the totals that the server stores. */
export function calculateStubTotals(lines: Pick<PayLineInput, 'kind' | 'amount_cents'>[]): StubTotals {
    const gross_cents = sumBy(lines, (line) => (line.kind === 'deduction' ? 0 : line.amount_cents));
    const deductions_cents = sumBy(lines, (line) => (line.kind === 'deduction' ? line.amount_cents : 0));
    return { gross_cents, deductions_cents, net_cents: gross_cents - deductions_cents };
}
