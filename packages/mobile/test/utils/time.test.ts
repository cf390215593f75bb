import { getCalendars } from 'expo-localization';
import { addToDate, getLocalDate, getStartOfWeek, toInstant, toWallClock } from '../../src/utils/time';
import { formatClockTime, formatDateRange, formatTime } from '../../src/utils/timeFormat';

const LOS_ANGELES = 'America/Los_Angeles';

function setPhoneCalendar(settings) {
    jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], ...settings }]);
}

describe('toWallClock', () => {
    it.each([
        ['the last minute before daylight saving starts', LOS_ANGELES, '2027-03-14T09:59:00Z', '2027-03-14', '01:59'],
        ['the first minute of daylight saving', LOS_ANGELES, '2027-03-14T10:00:00Z', '2027-03-14', '03:00'],
        ['the first 01:30 when daylight saving ends', LOS_ANGELES, '2027-11-07T08:30:00Z', '2027-11-07', '01:30'],
        ['the second 01:30 when daylight saving ends', LOS_ANGELES, '2027-11-07T09:30:00Z', '2027-11-07', '01:30'],
        ['a summer time in London', 'Europe/London', '2027-07-01T12:00:00Z', '2027-07-01', '13:00'],
        ['the end of daylight saving in Auckland', 'Pacific/Auckland', '2027-04-03T14:00:00Z', '2027-04-04', '02:00'],
        ['a zone with a half-hour offset', 'Asia/Kolkata', '2027-07-01T20:00:00Z', '2027-07-02', '01:30'],
    ])('converts %s', (_title, timezone, instant, date, time) => {
        expect(toWallClock(instant, timezone)).toEqual({ date, time });
    });
});

describe('toInstant', () => {
    it.each([
        ['the day before daylight saving starts', '2027-03-13', '2027-03-13T22:00:00.000Z'],
        ['the day on which daylight saving starts', '2027-03-14', '2027-03-14T21:00:00.000Z'],
        ['the day on which daylight saving ends', '2027-11-07', '2027-11-07T22:00:00.000Z'],
    ])('converts 14:00 on %s', (_title, date, expectedInstant) => {
        expect(toInstant({ date, time: '14:00' }, LOS_ANGELES)).toBe(expectedInstant);
    });
});

describe('dates', () => {
    it('keeps a game at 20:00 on December 31 in the old year', () => {
        expect(getLocalDate('2028-01-01T04:00:00Z', LOS_ANGELES)).toBe('2027-12-31');
    });

    it('adds one calendar day across the start of daylight saving', () => {
        expect(addToDate('2027-03-14', 1, 'day')).toBe('2027-03-15');
    });

    it('starts the week on the first weekday of the phone', () => {
        setPhoneCalendar({ firstWeekday: 2 });
        expect(getStartOfWeek('2027-04-18')).toBe('2027-04-12');
    });
});

describe('formatting', () => {
    it('names the zone when the phone is in another one', () => {
        expect(formatTime('2027-04-17T15:00:00Z', 'America/New_York')).toBe('11:00 AM EDT');
    });

    it('omits the zone when the phone is in it', () => {
        expect(formatTime('2027-04-17T15:00:00Z', process.env.TZ)).toMatch(/^\d+:00 AM$/);
    });

    it('follows the 24-hour clock of the phone', () => {
        setPhoneCalendar({ uses24hourClock: true });
        expect(formatClockTime('13:30')).toBe('13:30');
    });

    it('gives both years of a range that crosses December 31', () => {
        expect(formatDateRange('2026-12-20', '2027-01-03')).toBe('Dec 20, 2026 – Jan 3, 2027');
    });
});
