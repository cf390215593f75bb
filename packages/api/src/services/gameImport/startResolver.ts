import { DateTime } from 'luxon';
import { dateSchema } from '../../schemas/common.schema.js';
import type { WrittenDate } from './dateText.js';
import { type FileConventions, getMinuteOfDay } from './fileConventions.js';
import { parseZoneText, type WrittenTime } from './timeText.js';

const HALF_YEAR_MONTHS = 6;

function padNumber(value: number): string {
    return String(value).padStart(2, '0');
}

/** Applies a file's conventions to its rows, which it must be given in file order. Zone lookups are slow, so they are cached. */
export class StartResolver {
    private readonly instantByKey = new Map<string, Date | null>();
    private readonly zoneByText = new Map<string, string | null>();
    private previousMonth: number | null = null;
    private isAfterNewYear = false;

    constructor(readonly conventions: FileConventions) {}

    /** Returns YYYY-MM-DD, or null if there is no such day. */
    resolveDate(date: WrittenDate): string | null {
        const [month, day] = this.getMonthAndDay(date);
        const isoDate = `${date.year ?? this.inferYear(month)}-${padNumber(month)}-${padNumber(day)}`;
        return dateSchema.safeParse(isoDate).success ? isoDate : null;
    }

    resolveZone(text: string): string | null {
        if (!this.zoneByText.has(text)) this.zoneByText.set(text, parseZoneText(text));
        return this.zoneByText.get(text) ?? null;
    }

    /** Returns null for a time that daylight saving skips, and the first occurrence of one that it repeats. */
    resolveInstant(isoDate: string, time: WrittenTime, zone: string): Date | null {
        const minuteOfDay = getMinuteOfDay(time, this.conventions.clockFormat);
        const localTime = `${isoDate}T${padNumber(Math.floor(minuteOfDay / 60))}:${padNumber(minuteOfDay % 60)}`;
        const key = `${localTime} ${zone}`;
        if (!this.instantByKey.has(key)) {
            const dateTime = DateTime.fromISO(localTime, { zone });
            const exists = dateTime.hour * 60 + dateTime.minute === minuteOfDay;
            const occurrences = dateTime.getPossibleOffsets().map((occurrence) => occurrence.toMillis());
            this.instantByKey.set(key, exists ? new Date(Math.min(...occurrences)) : null);
        }
        return this.instantByKey.get(key) ?? null;
    }

    private getMonthAndDay(date: WrittenDate): [number, number] {
        if (date.kind === 'fixed') return [date.month, date.day];
        return this.conventions.dateOrder === 'dmy' ? [date.secondPart, date.firstPart] : [date.firstPart, date.secondPart];
    }

    /** A winter season runs past New Year: January after December is in the next year. */
    private inferYear(month: number): number {
        if (month <= 12) {
            const monthStep = month - (this.previousMonth ?? month);
            if (Math.abs(monthStep) > HALF_YEAR_MONTHS) this.isAfterNewYear = monthStep < 0;
            this.previousMonth = month;
        }
        return (this.conventions.year ?? 0) + (this.isAfterNewYear ? 1 : 0);
    }
}
