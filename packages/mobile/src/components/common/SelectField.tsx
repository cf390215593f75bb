import { type ReactElement, useState } from 'react';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { type Option, OptionSheet } from './OptionSheet';

interface PressableFieldProps extends FieldProps {
    text: string | undefined;
    onPress: () => void;
    hasChevron?: boolean;
    disabled?: boolean;
}

/** A field whose value is chosen in a sheet or a picker. */
export function PressableField({ text, hasChevron, ...frameProps }: PressableFieldProps): ReactElement {
    return (
        <FieldFrame
            {...frameProps}
            role="button"
            aria-label={`${frameProps.label}: ${text ?? 'not set'}`}
            trailing={hasChevron && <Icon name="chevron-down" />}
        >
            <AppText color={text ? 'text' : 'secondaryText'}>{text ?? 'Choose'}</AppText>
        </FieldFrame>
    );
}

interface SelectFieldProps<Value> extends FieldProps {
    options: Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    disabled?: boolean;
}

export function SelectField<Value>({ options, value, onChange, ...fieldProps }: SelectFieldProps<Value>): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);
    return (
        <>
            <PressableField {...fieldProps} hasChevron text={selectedOption?.label} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <OptionSheet
                    title={fieldProps.label}
                    options={options}
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
