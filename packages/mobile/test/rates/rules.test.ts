import { formatCrew, setRoleCount } from '../../src/components/rates/crew';
import { getIntendedRate } from '../../src/components/rates/rateCheck';

const roles = [
    { id: 'referee', name: 'Referee' },
    { id: 'linesman', name: 'Linesman' },
    { id: 'ar', name: 'AR' },
];

describe('formatCrew', () => {
    it('uses the plural of a known role name', () => {
        expect(formatCrew(['referee', 'linesman', 'linesman'], roles)).toBe('1 referee, 2 linesmen');
    });

    it('leaves any other role name as it was typed', () => {
        expect(formatCrew(['ar', 'ar'], roles)).toBe('2 × AR');
    });

    it('names an empty crew', () => {
        expect(formatCrew([], roles)).toBe('No crew');
    });
});

describe('setRoleCount', () => {
    it('adds a slot beside the others of its role', () => {
        expect(setRoleCount(['referee', 'linesman'], 'referee', 2)).toEqual(['referee', 'referee', 'linesman']);
    });

    it('appends a role that the crew lacks', () => {
        expect(setRoleCount(['referee'], 'ar', 1)).toEqual(['referee', 'ar']);
    });

    it('removes a role at a count of 0', () => {
        expect(setRoleCount(['referee', 'linesman'], 'referee', 0)).toEqual(['linesman']);
    });
});

describe('getIntendedRate', () => {
    it.each([
        [45, 'USD', 4500],
        [150, 'USD', 15_000],
        [0, 'USD', null],
        [300, 'USD', null],
        [2, 'JPY', null],
    ])('for %d minor units of %s returns %p', (rateCents, currency, expected) => {
        expect(getIntendedRate(rateCents, currency)).toBe(expected);
    });
});
