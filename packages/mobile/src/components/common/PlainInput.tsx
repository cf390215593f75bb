import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, use } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { fontFamilies } from '../../styles/typography';
import { InSheetContext } from './Sheet';

export interface Focusable {
    focus(): void;
}

interface PlainInputProps extends TextInputProps {
    onInputRef?: (input: Focusable | null) => void;
}

/** A text input without a frame. Inside a sheet, it keeps the sheet above the keyboard. */
export function PlainInput({ style, onInputRef, ...inputProps }: PlainInputProps): ReactElement {
    const { colors, dark } = useAppTheme();
    const Input = use(InSheetContext) ? BottomSheetTextInput : TextInput;
    return (
        <Input
            ref={(input: Focusable | null | undefined) => onInputRef?.(input ?? null)}
            placeholderTextColor={colors.secondaryText}
            cursorColor={colors.primary}
            keyboardAppearance={dark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            style={[styles.input, { color: colors.text }, style]}
            {...inputProps}
        />
    );
}

const styles = StyleSheet.create({
    input: { minHeight: 22, padding: 0, fontFamily: fontFamilies.regular, fontSize: 15 },
});
