import type { ReactElement } from 'react';
import { DateTimeField, FieldRow } from '../common';

export interface Period {
    period_start: string;
    period_end: string;
}

/** From and Through. Picking a date beyond the other one sets both, so the start is never after the end. */
export function PeriodFields({ period, onChange }: { period: Period; onChange: (period: Period) => void }): ReactElement {
    const { period_start: start, period_end: end } = period;
    const changeStart = (date: string): void => onChange({ period_start: date, period_end: date > end ? date : end });
    const changeEnd = (date: string): void => onChange({ period_start: date < start ? date : start, period_end: date });
    return (
        <FieldRow>
            <DateTimeField mode="date" label="From" value={start} onChange={changeStart} />
            <DateTimeField mode="date" label="Through" value={end} onChange={changeEnd} />
        </FieldRow>
    );
}
