import { formatVenue } from '../../src/utils/gameText';

describe('formatVenue', () => {
    it.each([
        ['1', 'Riverside Park, Field 1'],
        ['A', 'Riverside Park, Field A'],
        ['Court 2', 'Riverside Park, Court 2'],
        [null, 'Riverside Park'],
    ])('formats the playing field %p as %p', (fieldName, expectedText) => {
        expect(formatVenue({ venue_name: 'Riverside Park', playing_field_name: fieldName })).toBe(expectedText);
    });
});
