import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PayStub } from '../../state/api/endpoints.generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/theme';
import { formatMoney } from '../../utils/money';
import { AppText, RowCard } from '../common';

function TotalRow({ label, amount, isNet }: { label: string; amount: string; isNet?: boolean }): ReactElement {
    return (
        <View accessible aria-label={`${label}: ${amount}`} style={[layout.spreadRow, styles.row]}>
            <AppText variant={isNet ? 'bodyStrong' : 'body'}>{label}</AppText>
            <AppText variant={isNet ? 'figure' : 'body'}>{amount}</AppText>
        </View>
    );
}

export function StubTotalsCard({ stub }: { stub: PayStub }): ReactElement {
    return (
        <RowCard>
            <TotalRow label="Gross" amount={formatMoney(stub.gross_cents, stub.currency)} />
            <TotalRow label="Deductions" amount={formatMoney(-stub.deductions_cents, stub.currency)} />
            <TotalRow label="Net pay" amount={formatMoney(stub.net_cents, stub.currency)} isNet />
        </RowCard>
    );
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.md },
});
