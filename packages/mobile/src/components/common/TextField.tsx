import { type ReactElement, use, useRef, useState } from 'react';
import { StyleSheet, type TextInputProps, type View } from 'react-native';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { type Focusable, PlainInput } from './PlainInput';
import { FocusedFieldContext } from './ScrollViewport';

export interface TextFieldProps extends FieldProps, TextInputProps {
    onInputRef?: (input: Focusable | null) => void;
}

export function TextField({ label, error, hint, onInputRef, onFocus, onBlur, ...inputProps }: TextFieldProps): ReactElement {
    const inputRef = useRef<Focusable | null>(null);
    const fieldRef = useRef<View>(null);
    const setFocusedField = use(FocusedFieldContext);
    const [isFocused, setIsFocused] = useState(false);
    return (
        <FieldFrame
            ref={fieldRef}
            {...{ label, error, hint, isFocused }}
            accessible={false}
            tabIndex={-1}
            onPress={() => inputRef.current?.focus()}
        >
            <PlainInput
                aria-label={label}
                accessibilityHint={error ?? hint}
                returnKeyType={inputProps.multiline ? 'default' : 'done'}
                style={inputProps.multiline && styles.multiline}
                {...inputProps}
                onInputRef={(input) => {
                    inputRef.current = input;
                    onInputRef?.(input);
                }}
                onFocus={(event) => {
                    setIsFocused(true);
                    setFocusedField?.(fieldRef.current);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    setFocusedField?.(null);
                    onBlur?.(event);
                }}
            />
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    multiline: { minHeight: 66, textAlignVertical: 'top' },
});
