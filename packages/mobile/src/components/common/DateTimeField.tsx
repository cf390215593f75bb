import { type ReactElement, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { formatClockTime, formatDate } from '../../utils/timeFormat';
import type { FieldProps } from './FieldFrame';
import { PressableField } from './SelectField';

interface DateTimeFieldProps extends FieldProps {
    mode: 'date' | 'time';
    /** A wall-clock value in the organization's time zone: YYYY-MM-DD or HH:mm. */
    value: string;
    onChange: (value: string) => void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps): ReactElement {
    const { DateTimePicker } = useServices();
    const [isOpen, setIsOpen] = useState(false);

    function confirmValue(pickedValue: string): void {
        setIsOpen(false);
        onChange(pickedValue);
    }

    return (
        <>
            <PressableField
                {...fieldProps}
                text={mode === 'date' ? formatDate(value) : formatClockTime(value)}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <DateTimePicker
                    title={fieldProps.label}
                    mode={mode}
                    value={value}
                    onConfirm={confirmValue}
                    onCancel={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
