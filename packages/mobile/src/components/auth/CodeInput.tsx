import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { type ColorName, radius, useAppTheme } from '../../styles/theme';
import { AppText } from '../common';
import { CODE_LENGTH, parseCode } from './signInCode';

interface CodeInputProps {
    code: string;
    hasError: boolean;
    onChange: (code: string) => void;
    ref: Ref<TextInput>;
}

function DigitBox({ digit, isActive, hasError }: { digit: string; isActive: boolean; hasError: boolean }): ReactElement {
    const { colors } = useAppTheme();
    const restingColor: ColorName = isActive ? 'primary' : 'outline';
    const borderColor = colors[hasError ? 'error' : restingColor];
    return (
        <View style={[styles.box, isActive && styles.activeBox, { borderColor, backgroundColor: colors.surface }]}>
            <AppText variant="title">{digit}</AppText>
        </View>
    );
}

/** One box per digit. A single invisible input covers them, so that paste, autofill and screen readers see one field. */
export function CodeInput({ code, hasError, onChange, ref }: CodeInputProps): ReactElement {
    const { dark } = useAppTheme();
    const [isFocused, setIsFocused] = useState(false);
    return (
        <View>
            <View aria-hidden style={styles.boxes}>
                {Array.from({ length: CODE_LENGTH }, (_, index) => (
                    <DigitBox
                        key={index}
                        digit={code.charAt(index)}
                        isActive={isFocused && index === code.length}
                        hasError={hasError}
                    />
                ))}
            </View>
            <TextInput
                ref={ref}
                aria-label="Six-digit code"
                value={code}
                onChangeText={(typedText) => onChange(parseCode(typedText, code))}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                autoFocus
                caretHidden
                inputMode="numeric"
                autoComplete="one-time-code"
                keyboardAppearance={dark ? 'dark' : 'light'}
                style={[StyleSheet.absoluteFill, styles.input]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    boxes: { flexDirection: 'row', gap: 6 },
    box: { flex: 1, minHeight: 60, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radius.control },
    activeBox: { borderWidth: 2 },
    // iOS ignores touches on a fully transparent view. The small font puts the caret after the text wherever a tap lands.
    input: { opacity: 0.02, fontSize: 1 },
});
