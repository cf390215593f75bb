import { formatMoney } from '../../utils/format.js';
import { getStartOfDay, toZonedTime } from '../../utils/time.js';
import type { AmountRow, MailBlock } from '../mail/layout.js';
import type { Stub } from './state.js';

function formatDate(date: string): string {
    return toZonedTime(getStartOfDay(date, 'utc'), 'utc').toFormat('MMM d, yyyy');
}

/** "Mar 1, 2027 to Mar 14, 2027" */
export function formatStubPeriod(stub: Stub): string {
    return `${formatDate(stub.period_start)} to ${formatDate(stub.period_end)}`;
}

/** "Mar 3, 2027 · U16 Boys · Referee", or only the label for a line without a game. */
function formatLineLabel({ game_date, label, role_name }: Stub['lines'][number]): string {
    return [game_date && formatDate(game_date), label, role_name].filter(Boolean).join(' · ');
}

/** The whole stub, since a revoked official cannot open it in the app. */
export function createStubBlocks(stub: Stub): MailBlock[] {
    const createRow = (label: string, cents: number): AmountRow => ({ label, amount: formatMoney(cents, stub.currency) });
    const earnings = stub.lines.filter((line) => line.kind !== 'deduction');
    const deductions = stub.lines.filter((line) => line.kind === 'deduction');
    const rows = [
        ...earnings.map((line) => createRow(formatLineLabel(line), line.amount_cents)),
        { ...createRow('Gross', stub.gross_cents), isTotal: true },
        ...deductions.map((line) => createRow(line.label, -line.amount_cents)),
        { ...createRow('Net pay', stub.net_cents), isTotal: true },
    ];
    return [
        { type: 'paragraph', text: `Statement for ${stub.official_name}:` },
        { type: 'amounts', rows },
    ];
}
