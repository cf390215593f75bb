import { calculateCurrencyTotals } from '../../src/state/pay/payTotals';

const VALLEY = { id: 'valley', currency: 'USD', timezone: 'America/Los_Angeles' };
const METRO = { id: 'metro', currency: 'USD', timezone: 'America/New_York' };
const TOKYO = { id: 'tokyo', currency: 'JPY', timezone: 'Asia/Tokyo' };
const JUNE_2027 = Date.parse('2027-06-01T12:00:00Z');

function calculateTotals(records, now = JUNE_2027) {
    return calculateCurrencyTotals({ organizations: [VALLEY], unpaidGames: [], stubs: [], ...records }, now);
}

function createUnpaidGame(organization, amountCents: number, kind = 'expected') {
    return { organization, amountCents, kind };
}

describe('calculateCurrencyTotals', () => {
    const newYearsEveStub = { org_id: VALLEY.id, net_cents: 5000, issued_at: '2026-12-31T20:00:00-08:00' };

    it('excludes a stub issued at 20:00 on December 31 from the new year', () => {
        expect(calculateTotals({ stubs: [newYearsEveStub] })).toMatchObject([{ year: '2027', paidCents: 0, stubCount: 0 }]);
    });

    it('includes that stub until midnight in the organization’s time zone', () => {
        const totals = calculateTotals({ stubs: [newYearsEveStub] }, Date.parse('2026-12-31T23:59:00-08:00'));
        expect(totals).toMatchObject([{ year: '2026', paidCents: 5000, stubCount: 1 }]);
    });

    it('keeps two currencies separate', () => {
        const unpaidGames = [createUnpaidGame(VALLEY, 4500), createUnpaidGame(TOKYO, 3000)];
        expect(calculateTotals({ organizations: [VALLEY, TOKYO], unpaidGames })).toMatchObject([
            { currency: 'USD', expectedCents: 4500 },
            { currency: 'JPY', expectedCents: 3000 },
        ]);
    });

    it('adds organizations with the same currency', () => {
        const unpaidGames = [createUnpaidGame(VALLEY, 4500), createUnpaidGame(METRO, 3000)];
        expect(calculateTotals({ organizations: [VALLEY, METRO], unpaidGames })).toMatchObject([
            { expectedCents: 7500, gameCount: 2 },
        ]);
    });

    it('excludes cancellation fees and unconfirmed games from the expected pay', () => {
        const unpaidGames = [createUnpaidGame(VALLEY, 2250, 'cancellation_fee'), createUnpaidGame(VALLEY, 4500, 'unconfirmed')];
        expect(calculateTotals({ unpaidGames })).toMatchObject([{ expectedCents: 0, gameCount: 0, cancellationFeeCents: 2250 }]);
    });
});
