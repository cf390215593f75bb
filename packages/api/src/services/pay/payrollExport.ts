import { sql } from 'kysely';
import type { Database } from '../../config/database.js';
import { groupBy, sumBy } from '../../utils/collections.js';
import { createCsv } from '../../utils/csv.js';
import { getCurrencyDigits } from '../../utils/format.js';
import { getDateRange, getLocalDate, memoizeByInstant } from '../../utils/time.js';
import type { Organization } from '../access.service.js';
import { nameForAssigner } from '../games/officials.js';

interface Amounts {
    game_count: number;
    base_cents: number;
    gross_cents: number;
    deductions_cents: number;
    net_cents: number;
}

interface IssuedStubRow extends Amounts {
    id: string;
    user_id: string;
    official_name: string;
    current_name: string;
    email: string | null;
    period_start: string;
    period_end: string;
    issued_at: Date;
}

const AMOUNT_HEADER = ['Games', 'Base pay', 'Fees', 'Gross', 'Deductions', 'Net', 'Currency'];

async function findIssuedStubs(
    db: Database,
    organization: Organization,
    startDate: string,
    endDate: string
): Promise<IssuedStubRow[]> {
    const { start, end } = getDateRange(startDate, endDate, organization.timezone);
    const baseCents = sql<number>`(SELECT coalesce(sum(amount_cents), 0) FROM pay_lines WHERE stub_id = pay_stubs.id AND kind = 'base')`;
    return db
        .selectFrom('pay_stubs')
        .innerJoin('users', 'users.id', 'pay_stubs.user_id')
        .select(['pay_stubs.id', 'user_id', 'official_name', nameForAssigner.as('current_name'), 'users.email'])
        .select(['period_start', 'period_end', 'issued_at'])
        .select(['game_count', baseCents.as('base_cents'), 'gross_cents', 'deductions_cents', 'net_cents'])
        .where('org_id', '=', organization.id)
        .where('status', '=', 'issued')
        .where('issued_at', '>=', start)
        .where('issued_at', '<', end)
        .orderBy('issued_at')
        .orderBy(sql`lower(official_name)`)
        .orderBy('pay_stubs.id')
        .$narrowType<{ issued_at: Date }>()
        .execute();
}

/** Returns a function that sums stubs into the cells of AMOUNT_HEADER, as plain decimals that a spreadsheet can add. */
function createAmountFormatter(currency: string): (stubs: Amounts[]) => string[] {
    const digitCount = getCurrencyDigits(currency);
    return (stubs) => {
        const sumColumn = (column: keyof Amounts): number => sumBy(stubs, (stub) => stub[column]);
        const baseCents = sumColumn('base_cents');
        const grossCents = sumColumn('gross_cents');
        const amounts = [baseCents, grossCents - baseCents, grossCents, sumColumn('deductions_cents'), sumColumn('net_cents')];
        return [
            String(sumColumn('game_count')),
            ...amounts.map((cents) => (cents / 10 ** digitCount).toFixed(digitCount)),
            currency,
        ];
    };
}

/** One row per stub issued from `startDate` through `endDate`. */
export async function exportStubs(db: Database, organization: Organization, startDate: string, endDate: string): Promise<string> {
    const stubs = await findIssuedStubs(db, organization, startDate, endDate);
    const formatAmounts = createAmountFormatter(organization.currency);
    const getIssueDate = memoizeByInstant((instant) => getLocalDate(instant, organization.timezone));
    const rows = stubs.map((stub) => [
        stub.official_name,
        stub.email,
        getIssueDate(stub.issued_at),
        stub.period_start,
        stub.period_end,
        ...formatAmounts([stub]),
        stub.id,
    ]);
    return createCsv(['Official', 'E-mail', 'Issued', 'Period start', 'Period end', ...AMOUNT_HEADER, 'Stub ID'], rows);
}

/** One row per official, under their current name, for the stubs issued in `year`. */
export async function exportYearTotals(db: Database, organization: Organization, year: number): Promise<string> {
    const stubs = await findIssuedStubs(db, organization, `${year}-01-01`, `${year}-12-31`);
    stubs.sort((first, second) => first.current_name.localeCompare(second.current_name, 'en'));
    const formatAmounts = createAmountFormatter(organization.currency);
    const rows = [...groupBy(stubs, (stub) => stub.user_id).values()].map((userStubs) => {
        const [stub] = userStubs;
        return [stub?.current_name ?? null, stub?.email ?? null, year, userStubs.length, ...formatAmounts(userStubs)];
    });
    return createCsv(['Official', 'E-mail', 'Year', 'Stubs', ...AMOUNT_HEADER], rows);
}
