import { durationSchema } from '../../schemas/common.schema.js';
import { MINUTE_MS } from '../../utils/time.js';
import { getExcerpt, normalizeKeyword } from '../tables/cellText.js';
import { getCell } from '../tables/columns.js';
import type { RejectedRow } from '../tables/outcomes.js';
import type { TableRow } from '../tables/table.js';
import { getMinuteOfDay } from './fileConventions.js';
import type { GameColumns } from './gameColumns.js';
import { type GameTexts, readGameTexts } from './gameTexts.js';
import { InvalidRowError } from './invalidRowError.js';
import type { StartResolver } from './startResolver.js';
import { MINUTES_PER_DAY, NOON_MINUTES, parseDurationText } from './timeText.js';
import type { WrittenTimes } from './writtenTimes.js';

const CANCELED_STATUS = /^(game)?(cancel|rain(ed)?out|postpone|ppd$)/;
const PRACTICE_KEYWORD = /^(practice|training)s?$/;
const TOTALS_KEYWORD = /^(grand)?totals?(\d|$)/;

interface RowBase {
    rowNumber: number;
    texts: GameTexts;
    /** Set if a team is named like a bye or a practice. The row is then skipped, unless a stored game has the same teams. */
    skipReason?: string;
}

export interface GameRow extends RowBase {
    kind: 'game';
    startsAt: Date;
    durationMin?: number;
    /** The zone that the row gives, if any. */
    zone: string | null;
}

/** A canceled row often has lost its time or date, and can still be matched without them. */
export interface CanceledRow extends RowBase {
    kind: 'canceled';
    status: string;
    startsAt: Date | null;
    date: string | null;
}

export type ScheduleRow = GameRow | CanceledRow;

interface RowReader {
    header: TableRow;
    columns: GameColumns;
    resolver: StartResolver;
    defaultZone: string;
}

function findNonGameReason(row: TableRow, columnIndexes: (number | null | undefined)[]): string | undefined {
    const keywords = columnIndexes.map((index) => normalizeKeyword(getCell(row, index)));
    if (keywords.includes('bye')) return 'A bye, not a game';
    return keywords.some((keyword) => PRACTICE_KEYWORD.test(keyword)) ? 'A practice, not a game' : undefined;
}

function findSkipReason({ row, date }: WrittenTimes, { columns, header }: RowReader): string | undefined {
    const nonGameReason = findNonGameReason(row, [columns.status, columns.event_type]);
    if (nonGameReason) return nonGameReason;
    if (/^totals:/i.test(row.cells.find(Boolean) ?? '')) return 'A row of totals';
    if (date) return undefined;
    if (row.cells.some((cell) => TOTALS_KEYWORD.test(normalizeKeyword(cell)))) return 'A row of totals';
    return row.cells.every((cell, index) => cell === header.cells[index]) ? 'Repeats the headers' : undefined;
}

function readRowZone({ row, start }: WrittenTimes, { columns, resolver }: RowReader): string | null {
    const text = getCell(row, columns.timezone);
    const zone = start?.zone ?? (text ? resolver.resolveZone(text) : null);
    if (text && !zone) throw new InvalidRowError(`“${getExcerpt(text)}” is not a time zone we know, such as America/Chicago`);
    return zone;
}

function getMinutesUntilEnd({ end }: WrittenTimes, startsAt: Date, date: string, zone: string, resolver: StartResolver): number {
    const endsAt = end && resolver.resolveInstant(date, end, end.zone ?? zone);
    if (!endsAt) return 0;
    const minutes = (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS;
    if (minutes >= 0) return minutes;
    // An end before the start is 7:30 after 6:00 in the evening, or lies past midnight.
    const { clockFormat } = resolver.conventions;
    const isEvening = clockFormat === 'daytime' && getMinuteOfDay(end, clockFormat) < NOON_MINUTES && minutes > -NOON_MINUTES;
    return minutes + (isEvening ? NOON_MINUTES : MINUTES_PER_DAY);
}

/** A length of 0 means that the row gives none. */
function readDuration(text: string, minutesUntilEnd: number): number | undefined {
    const minutes = text ? parseDurationText(text) : minutesUntilEnd;
    if (minutes === null) throw new InvalidRowError(`“${getExcerpt(text)}” is not a duration`);
    if (minutes === 0) return undefined;
    if (durationSchema.safeParse(minutes).success) return minutes;
    throw new InvalidRowError(`The game lasts ${minutes} minutes, but must last from 15 minutes to 10 hours`);
}

function parseRow(times: WrittenTimes, reader: RowReader): ScheduleRow {
    const { row, dateText, startText, start } = times;
    const { columns, resolver, defaultZone } = reader;
    const date = times.date && resolver.resolveDate(times.date);
    const zone = readRowZone(times, reader);
    const startsAt = date && start ? resolver.resolveInstant(date, start, zone ?? defaultZone) : null;
    const { rowNumber } = row;
    const texts = readGameTexts(row, columns);

    const status = getCell(row, columns.status);
    if (CANCELED_STATUS.test(normalizeKeyword(status))) return { kind: 'canceled', rowNumber, texts, status, startsAt, date };

    if (!date) throw new InvalidRowError(dateText ? `“${getExcerpt(dateText)}” is not a date` : 'Date is missing');
    if (!start) throw new InvalidRowError(startText ? `Start time is “${getExcerpt(startText)}”` : 'Start time is missing');
    if (!startsAt) throw new InvalidRowError(`Clocks skip ${startText} that day, when daylight saving starts`);
    const minutesUntilEnd = getMinutesUntilEnd(times, startsAt, date, zone ?? defaultZone, resolver);
    const durationMin = readDuration(getCell(row, columns.duration), minutesUntilEnd);
    return { kind: 'game', rowNumber, texts, startsAt, zone, durationMin };
}

export function readScheduleRow(times: WrittenTimes, reader: RowReader): ScheduleRow | RejectedRow {
    const rowNumber = times.row.rowNumber;
    const skipReason = findSkipReason(times, reader);
    if (skipReason) return { row_number: rowNumber, outcome: 'skipped', reason: skipReason };

    const teamReason = findNonGameReason(times.row, [reader.columns.home_team, reader.columns.away_team]);
    try {
        const row = parseRow(times, reader);
        return teamReason ? { ...row, skipReason: teamReason } : row;
    } catch (error) {
        if (!(error instanceof InvalidRowError)) throw error;
        return { row_number: rowNumber, outcome: teamReason ? 'skipped' : 'invalid', reason: teamReason ?? error.message };
    }
}
