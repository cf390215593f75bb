import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { layout } from '../../styles/layout';
import { type ColorName, spacing, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface RowContentProps {
    title: string;
    subtitle?: string | null;
    /** The color of the title and the icon. */
    color?: ColorName;
    icon?: IconName;
    leading?: ReactNode;
    trailing?: ReactNode;
    /** Further lines beneath the subtitle. */
    children?: ReactNode;
}

interface ListRowProps extends RowContentProps, Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'disabled'> {
    onPress?: () => void;
    /** By default, a pressable row without `trailing` has one. */
    hasChevron?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
    const {
        title,
        subtitle,
        color,
        icon,
        leading,
        trailing,
        children,
        onPress,
        hasChevron = onPress && !trailing,
        ...touchableProps
    } = props;
    const content = (
        <>
            {icon && <Icon name={icon} color={color ?? 'primary'} />}
            {leading}
            <View style={layout.fill}>
                <AppText variant="bodyStrong" color={color}>
                    {title}
                </AppText>
                {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
                {children}
            </View>
            {trailing}
            {hasChevron && <Icon name="chevron-right" />}
        </>
    );
    if (!onPress) return <View style={styles.row}>{content}</View>;
    return (
        <Touchable onPress={onPress} style={[styles.row, touchableProps.disabled && styles.disabled]} {...touchableProps}>
            {content}
        </Touchable>
    );
}

interface ToggleRowProps extends RowContentProps {
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

export function CheckRow({ value, onChange, leading, ...rowProps }: ToggleRowProps): ReactElement {
    const checkbox = (
        <Icon name={value ? 'checkbox-marked' : 'checkbox-blank-outline'} size={24} color={value ? 'primary' : 'outline'} />
    );
    return (
        <ListRow
            {...rowProps}
            role="checkbox"
            aria-checked={value}
            onPress={() => onChange(!value)}
            hasChevron={false}
            leading={
                <>
                    {checkbox}
                    {leading}
                </>
            }
        />
    );
}

export function SwitchRow({ value, onChange, ...rowProps }: ToggleRowProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <ListRow
            {...rowProps}
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            trailing={
                <View aria-hidden style={styles.passiveSwitch}>
                    <Switch value={value} color={colors.acceptedMark} />
                </View>
            }
        />
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 52, paddingVertical: 10 },
    disabled: { opacity: 0.5 },
    // The whole row is the control.
    passiveSwitch: { pointerEvents: 'none' },
});
