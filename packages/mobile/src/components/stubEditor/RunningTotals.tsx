import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StubTotals } from '../../state/pay/payTotals';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/theme';
import { formatMoney } from '../../utils/money';
import { AppText } from '../common';
import { Amount } from '../pay/AmountRow';

interface TotalProps {
    label: string;
    cents: number;
    currency: string;
    color: ColorName;
}

function Total({ label, cents, currency, color }: TotalProps): ReactElement {
    return (
        <View accessible aria-label={`${label}: ${formatMoney(cents, currency)}`}>
            <AppText variant="caption" maxFontSizeMultiplier={1.4}>
                {label}
            </AppText>
            <Amount cents={cents} currency={currency} color={color} />
        </View>
    );
}

export function RunningTotals({ totals, currency }: { totals: StubTotals; currency: string }): ReactElement {
    return (
        <View style={layout.spreadRow}>
            <Total label="Gross" cents={totals.gross_cents} currency={currency} color="secondaryText" />
            <Total label="Deductions" cents={-totals.deductions_cents} currency={currency} color="secondaryText" />
            <Total label="Net pay" cents={totals.net_cents} currency={currency} color={totals.net_cents < 0 ? 'error' : 'text'} />
        </View>
    );
}
