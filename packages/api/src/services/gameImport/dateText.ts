import { DateTime, Info } from 'luxon';

/** A date as it is written. In `numeric`, either part may be the day. A null year is missing from the text. */
export type WrittenDate =
    | { kind: 'fixed'; year: number | null; month: number; day: number }
    | { kind: 'numeric'; year: number | null; firstPart: number; secondPart: number };

const MONTH_NAMES = Info.months('long', { locale: 'en-US' }).map((name) => name.toLowerCase());
const WEEKDAY_NAME = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/;
const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);

// The first "10:30" or "3 PM" in a cell, and what follows it.
const TIME_PART = /(?<=^|[\s,@]|\dT)\d{1,2}([:h]\d\d|(\.\d\d)? ?[ap]\.?m\b).*$/i;

/** Splits "4/17/2027 3:30 PM" or "2027-04-17T15:30Z". Either part may be empty. */
export function splitDateTimeText(text: string): { dateText: string; timeText: string } {
    const match = TIME_PART.exec(text);
    if (!match) return { dateText: text, timeText: '' };
    const dateText = text.slice(0, match.index).replace(/((?<=\d)T|\bat |@ ?)$/i, '');
    return { dateText: dateText.trim(), timeText: match[0] };
}

function parseYear(token: string | undefined): number | null {
    if (token === undefined) return null;
    return token.length === 2 ? 2000 + Number(token) : Number(token);
}

/** "20270417", or "46494": a spreadsheet's day count, which appears when a date cell loses its format. */
function parseSingleNumber(token: string): WrittenDate | null {
    if (!/^(\d{5}|\d{8})$/.test(token)) return null;
    const date = token.length === 5 ? SPREADSHEET_EPOCH.plus({ days: Number(token) }) : DateTime.fromISO(token, { zone: 'utc' });
    return date.isValid ? { kind: 'fixed', year: date.year, month: date.month, day: date.day } : null;
}

function parseNumbers([first = '', second, third]: string[]): WrittenDate | null {
    if (second === undefined) return parseSingleNumber(first);
    if (first.length === 4) return { kind: 'fixed', year: Number(first), month: Number(second), day: Number(third ?? 0) };
    return { kind: 'numeric', year: parseYear(third), firstPart: Number(first), secondPart: Number(second) };
}

function parseNamedMonth(word: string, numbers: string[]): WrittenDate | null {
    const month = MONTH_NAMES.findIndex((name) => word.length >= 3 && name.startsWith(word)) + 1;
    const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
    return month > 0 && day ? { kind: 'fixed', year: parseYear(year), month, day: Number(day) } : null;
}

/** Reads 2027-04-17, 4/17/27, 17.04.2027, 17-Apr-27, "Saturday, April 17th" and the like. The calendar is not checked. */
export function parseDateText(text: string): WrittenDate | null {
    const plainText = text.normalize('NFKC').toLowerCase().replace(WEEKDAY_NAME, '').replace(ORDINAL_SUFFIX, '');
    const numbers = plainText.match(/\d+/g) ?? [];
    const words = plainText.match(/\p{Letter}+/gu) ?? [];
    if (numbers.length + words.length > 3 || words.length > 1 || numbers.some((token) => token.length > 8)) return null;
    return words[0] ? parseNamedMonth(words[0], numbers) : parseNumbers(numbers);
}
