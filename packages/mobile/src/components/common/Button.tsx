import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button as PaperButton, type ButtonProps as PaperButtonProps } from 'react-native-paper';
import { type ColorName, radius, spacing, useAppTheme } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { Icon, type IconName } from './Icon';

const VARIANTS = {
    primary: { mode: 'contained', text: 'onPrimary', fill: 'primary' },
    danger: { mode: 'contained', text: 'onDanger', fill: 'danger' },
    tonal: { mode: 'contained', text: 'onPrimaryContainer', fill: 'primaryContainer' },
    outlined: { mode: 'outlined', text: 'primary', fill: undefined },
    text: { mode: 'text', text: 'primary', fill: undefined },
    dangerText: { mode: 'text', text: 'error', fill: undefined },
} satisfies Record<string, { mode: PaperButtonProps['mode']; text: ColorName; fill: ColorName | undefined }>;

interface ButtonProps {
    label: string;
    /** For a label that several buttons of a list share. */
    accessibilityLabel?: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    disabled?: boolean;
    loading?: boolean;
}

export function Button({
    label,
    accessibilityLabel = label,
    onPress,
    variant = 'primary',
    icon,
    disabled,
    loading,
}: ButtonProps): ReactElement {
    const { colors } = useAppTheme();
    const { mode, text, fill } = VARIANTS[variant];
    return (
        <PaperButton
            mode={mode}
            icon={icon && (() => <Icon name={icon} size={18} color={disabled ? 'outline' : text} />)}
            textColor={colors[text]}
            buttonColor={fill && colors[fill]}
            disabled={disabled}
            loading={loading}
            // Without a handler the button keeps its colors, and screen readers announce it as disabled.
            onPress={loading ? undefined : () => onPress()}
            accessibilityLabel={accessibilityLabel}
            maxFontSizeMultiplier={1.4}
            style={styles.button}
            contentStyle={mode === 'outlined' ? styles.outlinedContent : styles.content}
            labelStyle={[typography.bodyStrong, icon || loading ? styles.iconLabel : styles.plainLabel]}
        >
            {label}
        </PaperButton>
    );
}

/** Buttons side by side, stacked when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
    return (
        <View style={styles.row}>{Children.map(children, (child) => child && <View style={styles.rowItem}>{child}</View>)}</View>
    );
}

const styles = StyleSheet.create({
    button: { borderRadius: radius.control },
    content: { minHeight: 48 },
    // The outline adds a point at each edge.
    outlinedContent: { minHeight: 46 },
    iconLabel: { marginLeft: 22, marginRight: 14 },
    plainLabel: { marginHorizontal: spacing.md },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    rowItem: { flexGrow: 1, minWidth: '47%' },
});
