import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { DateTimeField, FieldRow, RowCard, SwitchRow } from '../common';
import { type BlockValues, validateEndTime, validateFirstDate, validateLastDate } from './blockForm';
import { WeekdaysField } from './WeekdaysField';

interface FieldsProps {
    control: Control<BlockValues>;
}

interface WallClockFieldProps extends FieldsProps {
    name: 'firstDate' | 'lastDate' | 'startTime' | 'endTime';
    mode: 'date' | 'time';
    label: string;
    validate?: (value: string, values: BlockValues) => true | string;
}

function WallClockField({ control, name, validate, ...fieldProps }: WallClockFieldProps): ReactElement {
    const { field, fieldState } = useController({ control, name, rules: { validate } });
    return <DateTimeField {...fieldProps} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />;
}

function SwitchField({ control, name, title }: FieldsProps & { name: 'isAllDay' | 'hasLastDate'; title: string }): ReactElement {
    const { field } = useController({ control, name });
    return (
        <RowCard>
            <SwitchRow title={title} value={field.value} onChange={field.onChange} />
        </RowCard>
    );
}

function TimeFields({ control }: FieldsProps): ReactElement {
    return (
        <FieldRow>
            <WallClockField control={control} name="startTime" mode="time" label="From" />
            <WallClockField control={control} name="endTime" mode="time" label="To" validate={validateEndTime} />
        </FieldRow>
    );
}

function DateFields({ control, today, hasLastDate }: FieldsProps & { today: string; hasLastDate: boolean }): ReactElement {
    const isSingleDate = useWatch({ control, name: 'kind' }) === 'hours';
    return (
        <FieldRow>
            <WallClockField
                control={control}
                name="firstDate"
                mode="date"
                label={isSingleDate ? 'Date' : 'First day'}
                validate={(date) => validateFirstDate(date, today)}
            />
            {hasLastDate && (
                <WallClockField control={control} name="lastDate" mode="date" label="Last day" validate={validateLastDate} />
            )}
        </FieldRow>
    );
}

/** The fields of the chosen kind of block. A field that is not shown is not validated. */
export function BlockFields({ control, today }: FieldsProps & { today: string }): ReactElement {
    const [kind, isAllDay, hasLastDate] = useWatch({ control, name: ['kind', 'isAllDay', 'hasLastDate'] });
    if (kind === 'days') return <DateFields control={control} today={today} hasLastDate />;
    if (kind === 'hours') {
        return (
            <View style={layout.stack}>
                <DateFields control={control} today={today} hasLastDate={false} />
                <TimeFields control={control} />
            </View>
        );
    }
    return (
        <>
            <WeekdaysField control={control} />
            <SwitchField control={control} name="isAllDay" title="All day" />
            {!isAllDay && <TimeFields control={control} />}
            <SwitchField control={control} name="hasLastDate" title="Stop on a set day" />
            <DateFields control={control} today={today} hasLastDate={hasLastDate} />
        </>
    );
}
