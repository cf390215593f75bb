import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS_BY_TONE, radius, spacing, type Tone, useAppTheme } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
    label: string;
    /** Without a tone, the tag is a dashed outline. */
    tone?: Tone;
    icon?: IconName;
}

const TAGS_BY_STATUS = {
    pending: { label: 'Pending', tone: 'warning', icon: 'clock-outline' },
    accepted: { label: 'Accepted', tone: 'success', icon: 'check' },
    declined: { label: 'Declined', tone: 'error', icon: 'close' },
    unfilled: { label: 'Unfilled', icon: 'account-plus-outline' },
    canceled: { label: 'Canceled', tone: 'neutral', icon: 'cancel' },
    completed: { label: 'Completed', tone: 'info', icon: 'flag-checkered' },
    draft: { label: 'Draft', tone: 'neutral', icon: 'pencil-outline' },
    issued: { label: 'Issued', tone: 'success', icon: 'lock-outline' },
} satisfies Record<string, TagProps>;

type ChipStatus = keyof typeof TAGS_BY_STATUS;

export function getStatusLabel(status: ChipStatus): string {
    return TAGS_BY_STATUS[status].label;
}

export function Tag({ label, tone, icon }: TagProps): ReactElement {
    const { colors } = useAppTheme();
    const textColor = tone ? COLORS_BY_TONE[tone].text : 'secondaryText';
    const toneStyle = tone
        ? { backgroundColor: colors[COLORS_BY_TONE[tone].tint] }
        : [styles.dashed, { borderColor: colors.outline }];
    return (
        <View style={[styles.tag, toneStyle]}>
            {icon && <Icon name={icon} size={14} color={textColor} />}
            <AppText variant="captionStrong" color={textColor} maxFontSizeMultiplier={1.4}>
                {label}
            </AppText>
        </View>
    );
}

export function StatusChip({ status }: { status: ChipStatus }): ReactElement {
    return <Tag {...TAGS_BY_STATUS[status]} />;
}

const styles = StyleSheet.create({
    tag: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        minHeight: 24,
        paddingHorizontal: 9,
        borderRadius: radius.pill,
    },
    dashed: { borderWidth: 1, borderStyle: 'dashed' },
});
