import { getCalendars } from 'expo-localization';
import { createDateRange, groupBlocksByDate } from '../../src/components/availability/blockRanges';
import { listMonthWeeks } from '../../src/components/calendar/monthDates';
import { createScheduleEntry } from '../../src/state/schedule/scheduleEntries';
import { createScheduleRows } from '../../src/state/schedule/scheduleRows';

const TIMEZONE = 'America/Los_Angeles';

function buildEntry(startsAt: string, canAnswer = false) {
    const game = { starts_at: startsAt, ends_at: new Date(Date.parse(startsAt) + 3_600_000).toISOString() };
    return createScheduleEntry({ id: startsAt, can_answer: canAnswer }, game, { timezone: TIMEZONE });
}

/** The section labels on Thursday, April 15, 2021, at noon in Los Angeles. */
function listLabels(...entries) {
    const rows = createScheduleRows(entries, Date.parse('2021-04-15T19:00:00Z'), '2021-04-15');
    return rows.flatMap((row) => (row.type === 'label' ? row.label : []));
}

function listAllDayFlags(range) {
    return [...groupBlocksByDate([range], TIMEZONE)].map(([date, [{ isAllDay }]]) => [date, isAllDay]);
}

describe('createScheduleEntry', () => {
    it('dates a game at 20:00 on December 31 in the organization’s zone', () => {
        expect(buildEntry('2028-01-01T04:00:00Z').date).toBe('2027-12-31');
    });
});

describe('createScheduleRows', () => {
    it('labels this week, next week and later weeks', () => {
        const starts = ['2021-04-17T18:00:00Z', '2021-04-18T18:00:00Z', '2021-04-24T18:00:00Z', '2021-04-25T18:00:00Z'];
        expect(listLabels(...starts.map((start) => buildEntry(start)))).toEqual(['This week', 'Next week', 'Apr 25 – May 1, 2021']);
    });

    it('keeps a game that has started and not ended', () => {
        expect(listLabels(buildEntry('2021-04-15T18:30:00Z'))).toEqual(['This week']);
    });

    it('omits a game that has ended', () => {
        expect(listLabels(buildEntry('2021-04-15T18:00:00Z'))).toEqual([]);
    });

    it('lists an ended game that can still be answered in its own section', () => {
        expect(listLabels(buildEntry('2021-04-01T18:00:00Z', true))).toEqual(['Past games to answer']);
    });
});

describe('listMonthWeeks', () => {
    it('starts August 2027 in the first column if the week starts on Sunday', () => {
        expect(listMonthWeeks('2027-08-01')[0].indexOf('2027-08-01')).toBe(0);
    });

    it('starts August 2027 in the last column if the week starts on Monday', () => {
        jest.mocked(getCalendars).mockReturnValueOnce([{ firstWeekday: 2 }]);
        expect(listMonthWeeks('2027-08-01')[0].indexOf('2027-08-01')).toBe(6);
    });

    it('includes February 29 in a leap year', () => {
        expect(listMonthWeeks('2028-02-01').flat().filter(Boolean).at(-1)).toBe('2028-02-29');
    });
});

describe('groupBlocksByDate', () => {
    it('treats the 23 hours of a daylight-saving day as the whole day', () => {
        expect(listAllDayFlags(createDateRange('2027-03-14', '2027-03-14', TIMEZONE))).toEqual([['2027-03-14', true]]);
    });

    it('marks only the fully covered days of a block as all day', () => {
        expect(listAllDayFlags({ starts_at: '2027-04-10T19:00:00Z', ends_at: '2027-04-12T19:00:00Z' })).toEqual([
            ['2027-04-10', false],
            ['2027-04-11', true],
            ['2027-04-12', false],
        ]);
    });
});
