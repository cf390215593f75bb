import timezones from '@vvo/tzdb/raw-time-zones.json';
import { data as currencies } from 'currency-codes';
import { joinDetails } from '../../utils/text';
import type { Option } from '../common';

// ISO 4217 also lists funds, metals and test codes, which the server does not accept as a currency.
const NON_CURRENCY_CODES = new Set(
    'BOV CHE CHW CLF COU MXV USN UYI UYW VED XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX'.split(' ')
);

/** Puts the option of `selectedValue` first, and adds one if `options` has none. */
function putSelectedFirst(options: Option<string>[], selectedValue: string, fallbackLabel: string): Option<string>[] {
    const selectedOption = options.find(({ value }) => value === selectedValue) ?? { value: selectedValue, label: fallbackLabel };
    return [selectedOption, ...options.filter((option) => option !== selectedOption)];
}

export function getCurrencyOptions(selectedCode: string): Option<string>[] {
    const options = currencies
        .filter(({ code }) => !NON_CURRENCY_CODES.has(code))
        .map(({ code, currency }) => ({ value: code, label: joinDetails(code, currency) }));
    return putSelectedFirst(options, selectedCode, selectedCode);
}

/** "Los Angeles" for America/Los_Angeles. */
function getCityName(timezone: string): string {
    return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** One option for each group of equivalent zones. A phone can report any member of a group, such as America/Detroit. */
export function getTimezoneOptions(selectedTimezone: string): Option<string>[] {
    const selectedGroup = timezones.find(({ group }) => group.includes(selectedTimezone));
    const domesticZones = timezones.filter(({ countryCode }) => countryCode === selectedGroup?.countryCode);
    const foreignZones = timezones.filter((zone) => !domesticZones.includes(zone));
    const options = [...domesticZones, ...foreignZones].map(({ name, alternativeName, countryName, mainCities }) => ({
        value: name,
        label: joinDetails(alternativeName, getCityName(name)),
        description: joinDetails(countryName, mainCities.join(', ')),
    }));
    return putSelectedFirst(options, selectedTimezone, joinDetails(selectedGroup?.alternativeName, getCityName(selectedTimezone)));
}
