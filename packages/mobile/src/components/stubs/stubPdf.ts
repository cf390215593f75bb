import type { PayLine, PayLineKind, PayStub, PayStubDetail } from '../../state/api/endpoints.generated';
import { formatMoney } from '../../utils/money';
import { getLocalDate, parseDate } from '../../utils/time';
import { formatDateRange } from '../../utils/timeFormat';
import { STUB_PDF_STYLES } from './stubPdfStyles';
import { getSignedAmount, sortLinesByKind } from './stubText';

// WebKit repeats no table header across printed pages, so the lines are split into one table per page.
// Sizes are in single-line rows, and leave room for the totals on US Letter paper.
const FIRST_PAGE_ROW_COUNT = 15;
const PAGE_ROW_COUNT = 23;
const LABEL_CHARACTERS_PER_ROW = 38;
const ROLE_CHARACTERS_PER_ROW = 20;
const MAX_FILE_NAME_PART_LENGTH = 40;

const KIND_LABELS: Record<PayLineKind, string> = { base: 'Game', fee: 'Fee', deduction: 'Deduction' };

function escapeHtml(text: string): string {
    return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatFullDate(date: string): string {
    return parseDate(date).format('MMM D, YYYY');
}

function formatPeriod(stub: PayStub): string {
    return formatDateRange(stub.period_start, stub.period_end, { withYear: true });
}

function estimateRowCount({ label, role_name }: PayLine): number {
    return Math.ceil(Math.max(label.length / LABEL_CHARACTERS_PER_ROW, (role_name?.length ?? 0) / ROLE_CHARACTERS_PER_ROW));
}

function splitIntoPages(lines: PayLine[]): PayLine[][] {
    let page: PayLine[] = [];
    const pages = [page];
    let freeRowCount = FIRST_PAGE_ROW_COUNT;
    for (const line of lines) {
        const rowCount = estimateRowCount(line);
        if (rowCount > freeRowCount) {
            page = [];
            pages.push(page);
            freeRowCount = PAGE_ROW_COUNT;
        }
        page.push(line);
        freeRowCount -= rowCount;
    }
    return pages;
}

type Entry = [label: string, value: string];

function getTotalEntries({ gross_cents, deductions_cents, net_cents, currency }: PayStub): Entry[] {
    return [
        ['Gross', formatMoney(gross_cents, currency)],
        ['Deductions', formatMoney(-deductions_cents, currency)],
        [`Net pay (${currency})`, formatMoney(net_cents, currency)],
    ];
}

function renderEntries(entries: Entry[]): string {
    return entries.map(([label, value]) => `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`).join('');
}

function renderHeading(stub: PayStub, timezone: string): string {
    const details: Entry[] = [
        ['Official', stub.official_name],
        ['Pay period', formatPeriod(stub)],
        ['Issued', stub.issued_at ? formatFullDate(getLocalDate(stub.issued_at, timezone)) : 'Not issued'],
    ];
    return `<header><h1>${escapeHtml(stub.organization_name)}</h1><h2>Pay stub</h2></header>
        <dl>${renderEntries(details)}</dl>
        <dl class="summary">${renderEntries([['Games', String(stub.game_count)], ...getTotalEntries(stub)])}</dl>`;
}

function renderContinuationHeading(stub: PayStub): string {
    const text = `${stub.organization_name} · ${stub.official_name} · ${formatPeriod(stub)}`;
    return `<p class="note"><span>${escapeHtml(text)}</span><span>Pay stub, continued</span></p>`;
}

function renderLine(line: PayLine, currency: string): string {
    return `<tr>
        <td class="date">${line.game_date ? formatFullDate(line.game_date) : ''}</td>
        <td>${escapeHtml(line.label)}</td>
        <td>${escapeHtml(line.role_name ?? '')}</td>
        <td class="kind">${KIND_LABELS[line.kind]}</td>
        <td class="amount">${escapeHtml(formatMoney(getSignedAmount(line), currency))}</td>
    </tr>`;
}

function renderLineTable(lines: PayLine[], currency: string): string {
    return `<table>
        <thead><tr>
            <th class="date">Date</th><th>Description</th><th class="role">Role</th><th class="kind">Type</th><th class="amount">Amount</th>
        </tr></thead>
        <tbody>${lines.map((line) => renderLine(line, currency)).join('')}</tbody>
    </table>`;
}

function renderTotals(stub: PayStub): string {
    const rows = getTotalEntries(stub).map(
        ([label, value]) => `<tr><td>${escapeHtml(label)}</td><td class="amount">${escapeHtml(value)}</td></tr>`
    );
    return `<table class="totals">${rows.join('')}</table>`;
}

export function createStubHtml(stub: PayStubDetail, timezone: string): string {
    const pages = splitIntoPages(sortLinesByKind(stub.lines));
    const sections = pages.map(
        (lines, index) => `<section>
            ${index === 0 ? renderHeading(stub, timezone) : renderContinuationHeading(stub)}
            ${renderLineTable(lines, stub.currency)}
            ${index === pages.length - 1 ? renderTotals(stub) : ''}
            <p class="note"><span>Reference ${escapeHtml(stub.id)}</span><span>Page ${index + 1} of ${pages.length}</span></p>
        </section>`
    );
    const title = `Pay stub for ${stub.official_name}, ${formatPeriod(stub)}`;
    return `<!DOCTYPE html>
        <html lang="en">
            <head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STUB_PDF_STYLES}</style></head>
            <body>${sections.join('')}</body>
        </html>`;
}

/** "pay-stub-Dana-Ortiz-2027-03-16-to-2027-03-31.pdf" */
export function createStubFileName({ official_name, period_start, period_end }: PayStub): string {
    const nameWords = official_name.slice(0, MAX_FILE_NAME_PART_LENGTH).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return `${['pay-stub', ...nameWords, period_start, 'to', period_end].join('-')}.pdf`;
}
