import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, useAppTheme } from '../../styles/theme';
import { type TextVariant, typography } from '../../styles/typography';

// Display sizes are large already; at 200% they would not fit a phone.
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = { total: 1.2, title: 1.3, heading: 1.5, barTitle: 1.5 };
const SECONDARY_VARIANTS: TextVariant[] = ['secondary', 'sectionLabel', 'caption'];

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
}

export function AppText({ variant = 'body', color, style, ...textProps }: AppTextProps): ReactElement {
    const { colors } = useAppTheme();
    const defaultColor = SECONDARY_VARIANTS.includes(variant) ? 'secondaryText' : 'text';
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
            style={[typography[variant], { color: colors[color ?? defaultColor] }, style]}
            {...textProps}
        />
    );
}
