import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { type ColorName, useAppTheme } from '../../styles/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** Decorative: the text or the control beside it carries the meaning for screen readers. */
export function Icon({ name, size = 22, color = 'secondaryText' }: IconProps): ReactElement {
    const { colors } = useAppTheme();
    return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
