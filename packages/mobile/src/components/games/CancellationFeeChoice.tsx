import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CancelGameRequest } from '../../state/api/endpoints.generated';
import { OptionRow, Section } from '../common';

export type FeePercent = NonNullable<CancelGameRequest['fee_percent']>;

const FEE_OPTIONS: { value: FeePercent; label: string; description: string }[] = [
    { value: 0, label: 'No fee', description: 'Nobody is paid' },
    { value: 50, label: 'Half pay', description: '50% of their rate, on their next stub' },
    { value: 100, label: 'Full pay', description: '100% of their rate, on their next stub' },
];

interface CancellationFeeChoiceProps {
    value: FeePercent;
    onChange: (value: FeePercent) => void;
}

export function CancellationFeeChoice({ value, onChange }: CancellationFeeChoiceProps): ReactElement {
    return (
        <Section title="Fee for officials who accepted">
            <View role="radiogroup">
                {FEE_OPTIONS.map((option) => (
                    <OptionRow
                        key={option.value}
                        label={option.label}
                        description={option.description}
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </Section>
    );
}
