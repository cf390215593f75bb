import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useOrganization } from '../../hooks/useOrganization';
import { spacing } from '../../styles/theme';
import { getZoneName } from '../../utils/time';
import { DateTimeField } from '../common';
import { DurationField } from './DurationField';
import type { GameForm } from './gameForm';

export function TimeFields({ form: { control }, startsAt }: { form: GameForm; startsAt: string }): ReactElement {
    const { timezone } = useOrganization();
    const { field: date } = useController({ control, name: 'date' });
    const { field: time } = useController({ control, name: 'time' });
    const { field: duration } = useController({ control, name: 'duration_min' });
    return (
        <View style={styles.row}>
            <View style={styles.date}>
                <DateTimeField mode="date" label="Date" value={date.value} onChange={date.onChange} />
            </View>
            <View style={styles.time}>
                <DateTimeField
                    mode="time"
                    label={`Start (${getZoneName(startsAt, timezone)})`}
                    value={time.value}
                    onChange={time.onChange}
                />
            </View>
            <View style={styles.duration}>
                <DurationField value={duration.value} onChange={duration.onChange} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    date: { flexGrow: 1, flexBasis: 124 },
    time: { flexGrow: 1, flexBasis: 100 },
    duration: { flexGrow: 1, flexBasis: 86 },
});
