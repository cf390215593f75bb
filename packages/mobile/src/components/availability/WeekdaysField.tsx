import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useAppTheme } from '../../styles/theme';
import { listWeekdays, WEEKDAY_NAMES } from '../calendar/monthDates';
import { AppText, Section, Touchable } from '../common';
import type { BlockValues } from './blockForm';

interface WeekdayToggleProps {
    name: string;
    isChecked: boolean;
    onPress: () => void;
}

function WeekdayToggle({ name, isChecked, onPress }: WeekdayToggleProps): ReactElement {
    const { colors } = useAppTheme();
    const colorStyle = isChecked
        ? { backgroundColor: colors.primary, borderColor: colors.primary }
        : { backgroundColor: colors.surface, borderColor: colors.outline };
    return (
        <Touchable role="checkbox" aria-label={name} aria-checked={isChecked} onPress={onPress} style={[styles.toggle, colorStyle]}>
            <AppText variant="secondaryStrong" color={isChecked ? 'onPrimary' : 'primary'} maxFontSizeMultiplier={1.15}>
                {name.slice(0, 3)}
            </AppText>
        </Touchable>
    );
}

export function WeekdaysField({ control }: { control: Control<BlockValues> }): ReactElement {
    const { field, fieldState } = useController({
        control,
        name: 'weekdays',
        rules: { validate: (weekdays) => weekdays.length > 0 || 'Choose at least one day.' },
    });

    function toggleWeekday(weekday: number): void {
        const otherWeekdays = field.value.filter((chosen) => chosen !== weekday);
        field.onChange(field.value.includes(weekday) ? otherWeekdays : [...otherWeekdays, weekday]);
    }

    return (
        <Section title="Every">
            <View style={styles.row}>
                {listWeekdays().map((weekday) => (
                    <WeekdayToggle
                        key={weekday}
                        name={WEEKDAY_NAMES[weekday] ?? ''}
                        isChecked={field.value.includes(weekday)}
                        onPress={() => toggleWeekday(weekday)}
                    />
                ))}
            </View>
            {fieldState.error && (
                <AppText variant="caption" color="error" aria-live="polite" style={styles.error}>
                    {fieldState.error.message}
                </AppText>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.xs },
    toggle: {
        flex: 1,
        minHeight: 48,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1,
        borderRadius: radius.control,
    },
    error: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});
