import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_SIZE, radius, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface StepButtonProps {
    icon: IconName;
    label: string;
    disabled: boolean;
    onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, { backgroundColor: colors.primaryContainer }, disabled && styles.disabled]}
        >
            <Icon name={icon} color="onPrimaryContainer" />
        </Touchable>
    );
}

interface StepperProps {
    /** What is counted, for screen readers. */
    label: string;
    value: number;
    min: number;
    max: number;
    onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactElement {
    return (
        <View style={styles.row}>
            <StepButton icon="minus" label={`${label}: fewer`} disabled={value <= min} onPress={() => onChange(value - 1)} />
            <AppText
                variant="figure"
                color={value === 0 ? 'secondaryText' : 'text'}
                aria-label={`${label}: ${value}`}
                aria-live="polite"
                style={[layout.centeredText, styles.value]}
            >
                {value}
            </AppText>
            <StepButton icon="plus" label={`${label}: more`} disabled={value >= max} onPress={() => onChange(value + 1)} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
    },
    disabled: { opacity: 0.4 },
    value: { minWidth: 36 },
});
