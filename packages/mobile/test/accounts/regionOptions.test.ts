import { getCurrencyOptions, getTimezoneOptions } from '../../src/components/organization/regionOptions';

describe('getCurrencyOptions', () => {
    it('offers only codes that Intl knows as currencies, as the server requires', () => {
        const supportedCodes = Intl.supportedValuesOf('currency');
        expect(getCurrencyOptions('USD').filter(({ value }) => !supportedCodes.includes(value))).toEqual([]);
    });

    it('lists the selected currency first', () => {
        expect(getCurrencyOptions('USD')[0]).toEqual({ value: 'USD', label: 'USD · US Dollar' });
    });
});

describe('getTimezoneOptions', () => {
    it('adds the selected zone when it is only a member of a group', () => {
        expect(getTimezoneOptions('America/Detroit')[0]).toEqual({ value: 'America/Detroit', label: 'Eastern Time · Detroit' });
    });

    it('lists the zones of the selected zone’s country before the others', () => {
        expect(getTimezoneOptions('Australia/Sydney')[1].description).toMatch(/^Australia/);
    });

    it('lists the selected zone once', () => {
        expect(getTimezoneOptions('America/Chicago').filter(({ value }) => value === 'America/Chicago')).toHaveLength(1);
    });
});
