import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useOrganization } from '../../hooks/useOrganization';
import { getZoneName } from '../../utils/time';
import { DateTimeField, FieldRow } from '../common';
import { DurationField } from './DurationField';
import type { GameForm } from './gameForm';

const MIN_FIELD_WIDTHS = [124, 100, 86];

export function TimeFields({ form: { control }, startsAt }: { form: GameForm; startsAt: string }): ReactElement {
    const { timezone } = useOrganization();
    const { field: date } = useController({ control, name: 'date' });
    const { field: time } = useController({ control, name: 'time' });
    const { field: duration } = useController({ control, name: 'duration_min' });
    return (
        <FieldRow minWidths={MIN_FIELD_WIDTHS}>
            <DateTimeField mode="date" label="Date" value={date.value} onChange={date.onChange} />
            <DateTimeField
                mode="time"
                label={`Start (${getZoneName(startsAt, timezone)})`}
                value={time.value}
                onChange={time.onChange}
            />
            <DurationField value={duration.value} onChange={duration.onChange} />
        </FieldRow>
    );
}
