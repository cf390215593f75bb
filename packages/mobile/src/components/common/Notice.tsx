import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { COLORS_BY_TONE, MIN_TOUCH_SIZE, radius, spacing, type Tone, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Action {
    label: string;
    onPress: () => void;
}

interface NoticeProps {
    message: string;
    tone?: Tone;
    icon?: IconName;
    action?: Action;
}

// A faint border sets the palest tints apart from the screen's background.
const BORDER_ALPHA = '1f';

const DEFAULT_ICONS: Record<Tone, IconName> = {
    neutral: 'information-outline',
    info: 'information-outline',
    success: 'check-circle-outline',
    warning: 'alert-outline',
    error: 'alert-circle',
};

/** A tinted banner, with an optional action at its end. */
export function Notice({ message, tone = 'neutral', icon = DEFAULT_ICONS[tone], action }: NoticeProps): ReactElement {
    const { colors } = useAppTheme();
    const { tint, text } = COLORS_BY_TONE[tone];
    return (
        <View
            style={[styles.notice, { backgroundColor: colors[tint], borderColor: `${colors[text]}${BORDER_ALPHA}` }]}
            aria-live="polite"
        >
            <Icon name={icon} color={text} />
            <AppText
                variant="secondaryMedium"
                color={text}
                role={tone === 'error' ? 'alert' : undefined}
                style={[layout.fill, styles.message]}
            >
                {message}
            </AppText>
            {action && (
                <Touchable onPress={action.onPress} style={styles.action}>
                    <AppText variant="secondaryStrong" color={text} maxFontSizeMultiplier={1.4}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: spacing.md,
        borderWidth: 1,
        borderRadius: radius.control,
    },
    message: { paddingVertical: spacing.md },
    action: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-end', justifyContent: 'center' },
});
