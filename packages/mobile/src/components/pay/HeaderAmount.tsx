import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { AppText } from '../common';

interface HeaderAmountProps {
    label: string;
    /** Undefined while it is loading. */
    amount: string | undefined;
    caption?: string;
    /** Money that is still owed is amber. */
    isOwed?: boolean;
    isCompact?: boolean;
}

/** A total on the navy header. */
export function HeaderAmount({ label, amount, caption, isOwed, isCompact }: HeaderAmountProps): ReactElement {
    const spokenText = [`${label}: ${amount ?? 'not loaded'}`, caption].filter(Boolean).join(', ');
    return (
        <View accessible aria-label={spokenText} style={layout.shrink}>
            <HeaderCaption>{label}</HeaderCaption>
            <AppText variant={isCompact ? 'title' : 'total'} color={isOwed ? 'accent' : 'onHeader'}>
                {amount ?? '–'}
            </AppText>
            {caption ? <HeaderCaption>{caption}</HeaderCaption> : null}
        </View>
    );
}

export function HeaderCaption({ children }: { children: string }): ReactElement {
    return (
        <AppText variant="secondary" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
            {children}
        </AppText>
    );
}
