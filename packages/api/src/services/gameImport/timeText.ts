import { FixedOffsetZone, IANAZone } from 'luxon';

export const MINUTES_PER_DAY = 24 * 60;
export const NOON_MINUTES = 12 * 60;

export interface WrittenTime {
    minuteOfDay: number;
    hasMeridiem: boolean;
    /** The zone or offset written after the time, as `parseZoneText` returns it. */
    zone: string | null;
}

const TIME_PATTERN =
    /^(?<hour>\d{1,2})(?:[:.h]?(?<minute>\d\d)(?::\d\d(?:\.\d+)?)?|h)? ?(?:(?<meridiem>[ap])(?:\.? ?m)?\b\.?)? ?(?<zone>.*)$/i;
// A spreadsheet's fraction of a day, which appears when a time cell loses its format.
const DAY_FRACTION_PATTERN = /^0\.\d{3,}$|^0\.(5|75)$/;
const OFFSET_PATTERN = /^(?:(?:UTC|GMT) ?)?(?<sign>[+-])(?<hours>0?\d|1[0-4])(?::?(?<minutes>[0-5]\d))?$/i;

const ZONE_ALIASES: [RegExp, string][] = [
    [/^(Z|UTC|GMT)$/i, 'UTC'],
    [/^(E[SD]?T|Eastern)\b/i, 'America/New_York'],
    [/^(C[SD]?T|Central(?! (Europe|America|Africa|Asia)))\b/i, 'America/Chicago'],
    [/^(M[SD]?T|Mountain)\b/i, 'America/Denver'],
    [/^(P[SD]?T|Pacific)\b/i, 'America/Los_Angeles'],
    [/^(AK[SD]T|Alaska)\b/i, 'America/Anchorage'],
    [/^(HST|Hawaii)\b/i, 'Pacific/Honolulu'],
    [/^(BST|London)$/i, 'Europe/London'],
    [/^CES?T$/i, 'Europe/Paris'],
];

/** Returns an IANA name or a fixed offset such as "UTC-8", or null for an unknown zone. */
export function parseZoneText(text: string): string | null {
    const offset = OFFSET_PATTERN.exec(text)?.groups;
    if (offset) {
        const minutes = Number(offset.hours) * 60 + Number(offset.minutes ?? 0);
        return FixedOffsetZone.instance(offset.sign === '-' ? -minutes : minutes).name;
    }
    if (text.includes('/')) return IANAZone.isValidZone(text) ? text : null;
    return ZONE_ALIASES.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

function toHourOfDay(hour: number, meridiem: string | undefined): number {
    if (!meridiem) return hour;
    return meridiem.toLowerCase() === 'p' ? (hour % 12) + 12 : hour % 12;
}

/** Reads 15:30, 15.30, 15h30, 1530, 3:30 PM, 3pm and noon, with optional seconds and zone. */
export function parseTimeText(text: string): WrittenTime | null {
    const plainText = text.normalize('NFKC').replace(/^(12(:00)? )?noon$/i, '12 PM');
    if (DAY_FRACTION_PATTERN.test(plainText)) {
        return { minuteOfDay: Math.round(Number(plainText) * MINUTES_PER_DAY), hasMeridiem: false, zone: null };
    }

    const parts = TIME_PATTERN.exec(plainText)?.groups;
    if (!parts) return null;
    const hour = Number(parts.hour);
    const minute = Number(parts.minute ?? 0);
    if (hour > 23 || minute > 59 || (hour > 12 && parts.meridiem?.toLowerCase() === 'a')) return null;

    const zone = parts.zone ? parseZoneText(parts.zone) : null;
    if (parts.zone && !zone) return null;
    return { minuteOfDay: toHourOfDay(hour, parts.meridiem) * 60 + minute, hasMeridiem: Boolean(parts.meridiem), zone };
}

/** Returns the minutes in "90", "90 min", "1:30", "1h 30m" or "1.5 hours". */
export function parseDurationText(text: string): number | null {
    const clock = /^(\d{1,2}):([0-5]\d)(?::00)?$/.exec(text);
    if (clock) return Number(clock[1]) * 60 + Number(clock[2]);

    const units = /^(?:(\d+(?:\.\d+)?) ?h(?:ours?|rs?)? ?)?(?:(\d+)(?:\.0+)? ?(?:m|mins?|minutes)?)?$/i.exec(text);
    return units ? Math.round(Number(units[1] ?? 0) * 60) + Number(units[2] ?? 0) : null;
}
