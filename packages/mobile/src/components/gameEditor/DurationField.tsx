import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { formatDuration } from '../../utils/timeFormat';
import { Button, ChoiceChip, FormTextField, PressableField, Sheet } from '../common';

const COMMON_DURATIONS_MIN = [45, 60, 75, 90, 120, 180];
const MIN_DURATION_MIN = 15;
const MAX_DURATION_MIN = 600;

interface DurationFieldProps {
    value: number;
    onChange: (durationMin: number) => void;
}

function validateDuration(text: string): true | string {
    const durationMin = Number(text);
    const isValid = Number.isInteger(durationMin) && durationMin >= MIN_DURATION_MIN && durationMin <= MAX_DURATION_MIN;
    return isValid || `Enter ${MIN_DURATION_MIN} to ${MAX_DURATION_MIN} minutes.`;
}

function DurationChoices({ value, onChange }: DurationFieldProps): ReactElement {
    const { control, handleSubmit } = useForm({ defaultValues: { minutes: String(value) } });
    const submitMinutes = handleSubmit(({ minutes }) => onChange(Number(minutes)));
    return (
        <>
            <View style={layout.wrappingRow}>
                {COMMON_DURATIONS_MIN.map((durationMin) => (
                    <ChoiceChip
                        key={durationMin}
                        label={formatDuration(durationMin)}
                        selected={durationMin === value}
                        onPress={() => onChange(durationMin)}
                    />
                ))}
            </View>
            <FormTextField
                control={control}
                name="minutes"
                label="Minutes"
                rules={{ validate: validateDuration }}
                inputMode="numeric"
                maxLength={3}
                selectTextOnFocus
                onSubmitEditing={() => submitMinutes()}
            />
            <Button label="Done" onPress={submitMinutes} />
        </>
    );
}

export function DurationField({ value, onChange }: DurationFieldProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);

    function pickDuration(durationMin: number): void {
        setIsOpen(false);
        onChange(durationMin);
    }

    return (
        <>
            <PressableField label="Duration" text={formatDuration(value)} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <Sheet title="Duration" subtitle="How long the crew is booked" onClose={() => setIsOpen(false)}>
                    <DurationChoices value={value} onChange={pickDuration} />
                </Sheet>
            )}
        </>
    );
}
