import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { DateTimeField } from '../common';

export interface Period {
    period_start: string;
    period_end: string;
}

/** From and Through. A date picked beyond the other one moves that one along, so the period stays in order. */
export function PeriodFields({ period, onChange }: { period: Period; onChange: (period: Period) => void }): ReactElement {
    const { period_start: start, period_end: end } = period;
    const changeStart = (date: string): void => onChange({ period_start: date, period_end: date > end ? date : end });
    const changeEnd = (date: string): void => onChange({ period_start: date < start ? date : start, period_end: date });
    return (
        <View style={[layout.row, styles.fields]}>
            <View style={layout.fill}>
                <DateTimeField mode="date" label="From" value={start} onChange={changeStart} />
            </View>
            <View style={layout.fill}>
                <DateTimeField mode="date" label="Through" value={end} onChange={changeEnd} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fields: { alignItems: 'flex-start' },
});
