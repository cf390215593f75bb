import type { ReactElement } from 'react';
import { type FieldPathByValue, type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { formatMoney, parseMoneyDigits } from '../../utils/money';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues, Value> = Omit<TextFieldProps, 'value' | 'error' | 'defaultValue'> &
    Pick<UseControllerProps<Values, FieldPathByValue<Values, Value>>, 'control' | 'name' | 'rules'>;

/** A TextField bound to a string in a react-hook-form form. */
export function FormTextField<Values extends FieldValues>({
    control,
    name,
    rules,
    ...fieldProps
}: FormFieldProps<Values, string>): ReactElement {
    const { field, fieldState } = useController({ control, name, rules });
    const { value, onChange, ref: registerInput } = field;
    return (
        <TextField
            {...fieldProps}
            value={value}
            onChangeText={onChange}
            onInputRef={registerInput}
            error={fieldState.error?.message}
        />
    );
}

/** An amount in minor units, typed like on a card terminal: 4500 shows $45.00. */
export function FormMoneyField<Values extends FieldValues>(
    props: FormFieldProps<Values, number> & { currency: string }
): ReactElement {
    const { control, name, rules, currency, ...fieldProps } = props;
    const { field, fieldState } = useController({ control, name, rules });
    const { value, onChange, ref: registerInput } = field;
    const text = formatMoney(value, currency);
    return (
        <TextField
            {...fieldProps}
            inputMode="numeric"
            value={text}
            onChangeText={(typedText) => onChange(parseMoneyDigits(typedText, text))}
            onInputRef={registerInput}
            error={fieldState.error?.message}
        />
    );
}
