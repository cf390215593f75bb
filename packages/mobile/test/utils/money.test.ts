import { formatMoney, parseMoneyDigits } from '../../src/utils/money';

describe('formatMoney', () => {
    it.each([
        [4500, 'USD', '$45.00'],
        [4500, 'JPY', '¥4,500'],
        [-500, 'USD', '−$5.00'],
    ])('shows %d %s as %s', (amountCents, currency, expectedText) => {
        expect(formatMoney(amountCents, currency)).toBe(expectedText);
    });
});

describe('parseMoneyDigits', () => {
    it('shifts a typed digit in from the right', () => {
        expect(parseMoneyDigits('$4.500', '$4.50')).toBe(4500);
    });

    it('removes a digit when backspace removes a trailing currency symbol', () => {
        expect(parseMoneyDigits('45,00 ', '45,00 €')).toBe(450);
    });

    it('ignores a digit that would exceed the largest amount', () => {
        expect(parseMoneyDigits('$900,000.000', '$900,000.00')).toBe(90_000_000);
    });
});
