import { getCell } from '../tables/columns.js';
import type { TableRow } from '../tables/table.js';
import { parseDateText, splitDateTimeText, type WrittenDate } from './dateText.js';
import type { GameColumns } from './gameColumns.js';
import { parseTimeText, type WrittenTime } from './timeText.js';

// Longer than any date with a time and zone. It bounds the work of the patterns.
const MAX_TEXT_LENGTH = 100;
// Outside ISO 8601, the "-5:00" of "3:30-5:00" is the end of a range and must not be read as an offset.
const TIME_RANGE = /\d ?([ap]\.?m?\.? ?)?-/i;
const ISO_DATE_TIME = /^\d{4}-\d\d-\d\d(T| \d\d:\d\d:)/;

/** A row's date and times, before the choices that are made for the whole file. */
export interface WrittenTimes {
    row: TableRow;
    dateText: string;
    date: WrittenDate | null;
    startText: string;
    start: WrittenTime | null;
    end: WrittenTime | null;
}

interface DateTimeCell {
    dateText: string;
    timeText: string;
    time: WrittenTime | null;
}

function readDateTimeCell(row: TableRow, columnIndex: number | null | undefined): DateTimeCell {
    const text = getCell(row, columnIndex).slice(0, MAX_TEXT_LENGTH);
    const { dateText, timeText } = splitDateTimeText(text);
    const isRange = TIME_RANGE.test(timeText) && !ISO_DATE_TIME.test(text);
    return { dateText, timeText, time: isRange ? null : parseTimeText(timeText) };
}

function readTimeCell(row: TableRow, columnIndex: number | null | undefined): DateTimeCell {
    const cell = readDateTimeCell(row, columnIndex);
    if (cell.timeText) return cell;
    // "1530" or "noon", which could not be told from a date in another column.
    return { dateText: '', timeText: cell.dateText, time: TIME_RANGE.test(cell.dateText) ? null : parseTimeText(cell.dateText) };
}

export function readWrittenTimes(row: TableRow, columns: GameColumns): WrittenTimes {
    const dateCell = readDateTimeCell(row, columns.date);
    const startCell = readTimeCell(row, columns.start_time);
    // Programs write a date with no time as midnight, which is not a start time when another column holds those.
    const isPlaceholder = typeof columns.start_time === 'number' && dateCell.time?.minuteOfDay === 0;
    const timeCell = startCell.timeText || isPlaceholder ? startCell : dateCell;
    const dateText = dateCell.dateText || startCell.dateText;
    return {
        row,
        dateText,
        date: parseDateText(dateText),
        startText: timeCell.timeText,
        start: timeCell.time,
        end: readTimeCell(row, columns.end_time).time,
    };
}
