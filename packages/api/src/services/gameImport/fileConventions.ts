import { ApiError } from '../../errors.js';
import type { ClockFormat, DateOrder, GameImportOptions } from '../../schemas/gameImport.schema.js';
import type { ImportQuestion } from '../../schemas/importError.schema.js';
import { getExcerpt } from '../tables/cellText.js';
import type { WrittenDate } from './dateText.js';
import { NOON_MINUTES, type WrittenTime } from './timeText.js';
import type { WrittenTimes } from './writtenTimes.js';

const MONTH_COUNT = 12;
const MAX_DAY = 31;

/** The choices that hold for every row of a file. `dateOrder` and `year` are null if no row depends on them. */
export interface FileConventions {
    dateOrder: DateOrder | null;
    year: number | null;
    clockFormat: ClockFormat;
}

function isMonth(value: number): boolean {
    return value >= 1 && value <= MONTH_COUNT;
}

function fitsOrder(date: WrittenDate | null, order: DateOrder): boolean {
    if (date?.kind !== 'numeric') return false;
    const [month, day] = order === 'mdy' ? [date.firstPart, date.secondPart] : [date.secondPart, date.firstPart];
    return isMonth(month) && day >= 1 && day <= MAX_DAY;
}

/** The order that fits more rows, so that a typing error is an invalid row and not a question. Null for a tie. */
function detectDateOrder(rows: WrittenTimes[]): DateOrder | null {
    const monthFirstCount = rows.filter(({ date }) => fitsOrder(date, 'mdy')).length;
    const dayFirstCount = rows.filter(({ date }) => fitsOrder(date, 'dmy')).length;
    if (monthFirstCount === dayFirstCount) return null;
    return monthFirstCount > dayFirstCount ? 'mdy' : 'dmy';
}

function dependsOnOrder({ date }: WrittenTimes): boolean {
    return date?.kind === 'numeric' && date.firstPart !== date.secondPart && (fitsOrder(date, 'mdy') || fitsOrder(date, 'dmy'));
}

function isBareTime(time: WrittenTime): boolean {
    return !time.hasMeridiem && !time.zone;
}

function detectClockFormat(rows: WrittenTimes[]): ClockFormat {
    const times = rows.flatMap(({ start, end }) => [start, end]).filter((time) => time !== null);
    const hasHourAboveTwelve = times.some((time) => !time.hasMeridiem && time.minuteOfDay >= NOON_MINUTES + 60);
    return times.some(isBareTime) && !hasHourAboveTwelve ? 'daytime' : 'as_written';
}

/** In a `daytime` file, the bare times 1:00 to 6:59 are in the afternoon. */
export function getMinuteOfDay(time: WrittenTime, clockFormat: ClockFormat): number {
    const isAfternoon = clockFormat === 'daytime' && isBareTime(time) && time.minuteOfDay >= 60 && time.minuteOfDay < 7 * 60;
    return isAfternoon ? time.minuteOfDay + NOON_MINUTES : time.minuteOfDay;
}

function createQuestion(option: ImportQuestion['option'], { row, dateText }: WrittenTimes): ImportQuestion {
    return { option, row_number: row.rowNumber, sample_value: getExcerpt(dateText) };
}

function describeQuestion({ option, row_number, sample_value }: ImportQuestion): string {
    const subject = `“${sample_value}” in row ${row_number}`;
    return option === 'year' ? `Which year is ${subject}?` : `Does the day or the month come first in ${subject}?`;
}

/** Throws `import_ambiguous` with every question that `options` leaves open. */
export function decideConventions(rows: WrittenTimes[], options: GameImportOptions): FileConventions {
    const orderDependentRow = rows.find(dependsOnOrder);
    const yearlessRow = rows.find(({ date }) => date?.year === null);
    const dateOrder = orderDependentRow ? (options.date_order ?? detectDateOrder(rows)) : null;
    const year = yearlessRow ? (options.year ?? null) : null;

    const questions: ImportQuestion[] = [];
    if (orderDependentRow && !dateOrder) questions.push(createQuestion('date_order', orderDependentRow));
    if (yearlessRow && !year) questions.push(createQuestion('year', yearlessRow));
    if (questions.length > 0) throw new ApiError('import_ambiguous', questions.map(describeQuestion).join(' '), { questions });

    return { dateOrder, year, clockFormat: options.clock_format ?? detectClockFormat(rows) };
}
