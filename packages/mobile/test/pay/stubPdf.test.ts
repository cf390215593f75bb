import { createStubFileName, createStubHtml } from '../../src/components/stubs/stubPdf';

const TIMEZONE = 'America/Los_Angeles';

describe('the stub PDF', () => {
    const line = { kind: 'base', label: 'U16 Boys', amount_cents: 4500, game_date: '2026-12-20', role_name: 'Referee' };
    const stub = {
        id: 'stub-id',
        official_name: 'Dana Ortiz',
        organization_name: 'Valley Youth Soccer',
        currency: 'USD',
        period_start: '2026-12-16',
        period_end: '2026-12-31',
        issued_at: '2027-01-01T04:00:00Z',
        gross_cents: 4500,
        deductions_cents: 0,
        net_cents: 4500,
        game_count: 1,
        lines: [line],
    };

    it('escapes every text that a user entered', () => {
        const text = '<img src=x>';
        const lines = Array(60).fill({ ...line, label: text, role_name: text });
        const html = createStubHtml({ ...stub, official_name: text, organization_name: text, lines }, TIMEZONE);
        expect(html).not.toContain('<img');
        expect(html).toContain('&#60;img src=x&#62;');
    });

    it('repeats the table header on each page of a long stub', () => {
        const html = createStubHtml({ ...stub, lines: Array(60).fill(line) }, TIMEZONE);
        expect(html).toContain('Page 3 of 3');
        expect(html.match(/<thead>/g)).toHaveLength(3);
        expect(html.match(/U16 Boys/g)).toHaveLength(60);
    });

    it('gives the date of issue in the organization’s time zone', () => {
        expect(createStubHtml(stub, TIMEZONE)).toContain('<dt>Issued</dt><dd>Dec 31, 2026</dd>');
    });

    it('keeps only letters and digits of the name in the file name', () => {
        expect(createStubFileName({ ...stub, official_name: '../José Núñez?' })).toBe(
            'pay-stub-José-Núñez-2026-12-16-to-2026-12-31.pdf'
        );
    });
});
