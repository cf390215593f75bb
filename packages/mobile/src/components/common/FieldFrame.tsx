import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { type ColorName, radius, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';

export interface FieldProps {
    label: string;
    error?: string;
    /** Shown beneath the field while it has no error. */
    hint?: string;
}

interface FieldFrameProps
    extends FieldProps, Pick<PressableProps, 'onPress' | 'accessible' | 'role' | 'aria-label' | 'disabled' | 'tabIndex'> {
    isFocused?: boolean;
    trailing?: ReactNode;
    children: ReactNode;
    /** Receives the view of the whole field, with its hint or error. */
    ref?: Ref<View>;
}

/** The outline, label and error that all fields share. */
export function FieldFrame({
    label,
    error,
    hint,
    isFocused,
    trailing,
    children,
    ref,
    ...pressableProps
}: FieldFrameProps): ReactElement {
    const { colors } = useAppTheme();
    const restingColor: ColorName = isFocused ? 'primary' : 'outline';
    const borderColor = colors[error ? 'error' : restingColor];
    const note = error ?? hint;
    return (
        <View ref={ref} collapsable={false}>
            <Pressable
                {...pressableProps}
                accessibilityHint={note}
                style={({ pressed }) => [
                    styles.frame,
                    { borderColor, backgroundColor: pressed ? colors.primaryContainer : colors.surface },
                    isFocused && { boxShadow: `0 0 0 1px ${borderColor}` },
                    pressableProps.disabled && styles.disabled,
                ]}
            >
                <View style={layout.fill}>
                    <AppText variant="caption" color={error ? 'error' : 'secondaryText'} aria-hidden>
                        {label}
                    </AppText>
                    {children}
                </View>
                {trailing}
            </Pressable>
            {note ? (
                <AppText variant="caption" color={error ? 'error' : 'secondaryText'} aria-live="polite" style={styles.note}>
                    {note}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 52,
        paddingHorizontal: spacing.md,
        paddingVertical: 6,
        borderWidth: 1,
        borderRadius: radius.control,
    },
    disabled: { opacity: 0.6 },
    note: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
