import { type Href, router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import type { ColorName } from '../../styles/theme';
import type { SectionRow } from '../../utils/listRows';
import { formatMoney } from '../../utils/money';
import { AppText, Avatar, CardSegment, ListRow, SectionLabel } from '../common';

/** One row of a pay list: a game, a stub line, a stub or an official. */
export interface AmountItem {
    id: string;
    section: string;
    title: string;
    subtitle?: string;
    /** Unset for a row without an amount. */
    amountCents?: number;
    currency: string;
    /** Shows the initials of `title`. */
    hasAvatar?: boolean;
    href?: Href;
}

export function Amount({ cents, currency, color }: { cents: number; currency: string; color?: ColorName }): ReactElement {
    return (
        <AppText variant="figure" color={color} maxFontSizeMultiplier={1.4}>
            {formatMoney(cents, currency)}
        </AppText>
    );
}

export const AmountRow = memo(function AmountRow({ row }: { row: SectionRow<AmountItem> }): ReactElement {
    if (row.type === 'label') return <SectionLabel>{row.label}</SectionLabel>;
    const { title, subtitle, amountCents, currency, hasAvatar, href } = row.item;
    return (
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <ListRow
                title={title}
                subtitle={subtitle}
                leading={hasAvatar && <Avatar name={title} />}
                trailing={amountCents !== undefined && <Amount cents={amountCents} currency={currency} />}
                hasChevron={href !== undefined}
                onPress={href ? () => router.push(href) : undefined}
            />
        </CardSegment>
    );
});
