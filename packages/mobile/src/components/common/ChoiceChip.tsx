import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { type ColorName, radius, spacing, useAppTheme } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { Icon, type IconName } from './Icon';

interface ChoiceChipProps {
    label: string;
    onPress: () => void;
    /** Set for a filter or a choice, which is outlined until selected. Leave unset for a tinted suggestion. */
    selected?: boolean;
    icon?: IconName;
    iconColor?: ColorName;
}

function getChipColors(selected: boolean | undefined): Record<'fill' | 'border' | 'text', ColorName> {
    if (selected === undefined) return { fill: 'primaryContainer', border: 'primaryContainer', text: 'onPrimaryContainer' };
    return selected
        ? { fill: 'primary', border: 'primary', text: 'onPrimary' }
        : { fill: 'surface', border: 'outline', text: 'primary' };
}

export function ChoiceChip({ label, onPress, selected, icon, iconColor }: ChoiceChipProps): ReactElement {
    const { colors } = useAppTheme();
    const { fill, border, text } = getChipColors(selected);
    return (
        <Chip
            mode="outlined"
            selected={selected}
            showSelectedCheck={false}
            onPress={onPress}
            accessibilityLabel={label}
            icon={icon && (() => <Icon name={icon} size={18} color={selected ? text : (iconColor ?? text)} />)}
            maxFontSizeMultiplier={1.4}
            style={[styles.chip, { backgroundColor: colors[fill], borderColor: colors[border] }]}
            textStyle={[typography.secondaryStrong, styles.label, !icon && styles.plainLabel, { color: colors[text] }]}
        >
            {label}
        </Chip>
    );
}

/** One line of chips that scrolls sideways to the screen's edges. */
export function ChipScroller({ children }: { children: ReactNode }): ReactElement {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.scrollerContent}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    chip: { borderRadius: radius.control, maxWidth: 260 },
    label: { marginVertical: spacing.md, marginRight: 10 },
    plainLabel: { marginLeft: spacing.md, marginRight: spacing.md },
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
    scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
