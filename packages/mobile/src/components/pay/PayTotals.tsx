import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { calculateOrganizationTotals, type PayRecords, type PayTotals } from '../../state/pay/payTotals';
import { layout } from '../../styles/layout';
import { formatMoney } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { ListRow, RowCard, Section } from '../common';
import { Amount } from './AmountRow';
import { HeaderAmount, HeaderCaption } from './HeaderAmount';

// The width of one character of a full-size total, with its share of the margins.
const TOTAL_CHARACTER_WIDTH = 25;

/** Expected and Paid in one currency, on the header. */
export function CurrencyTotals({ totals, isOnlyCurrency }: { totals: PayTotals; isOnlyCurrency: boolean }): ReactElement {
    const { width } = useWindowDimensions();
    const { currency, cancellationFeeCents } = totals;
    const expectedText = formatMoney(totals.expectedCents, currency);
    const paidText = formatMoney(totals.paidCents, currency);
    const isCompact = !isOnlyCurrency || (expectedText.length + paidText.length) * TOTAL_CHARACTER_WIDTH > width;
    const suffix = isOnlyCurrency ? '' : ` (${currency})`;
    return (
        <View>
            <View style={layout.spreadRow}>
                <HeaderAmount
                    isOwed
                    isCompact={isCompact}
                    label={`Expected${suffix}`}
                    amount={expectedText}
                    caption={isOnlyCurrency ? formatCount(totals.gameCount, 'completed game') : undefined}
                />
                <HeaderAmount
                    isCompact={isCompact}
                    label={`Paid in ${totals.year}${suffix}`}
                    amount={paidText}
                    caption={isOnlyCurrency ? formatCount(totals.stubCount, 'pay stub') : undefined}
                />
            </View>
            {cancellationFeeCents > 0 && (
                <HeaderCaption>{`Plus ${formatMoney(cancellationFeeCents, currency)} in cancellation fees`}</HeaderCaption>
            )}
        </View>
    );
}

export function OrganizationTotals({ records, now }: { records: PayRecords; now: number }): ReactElement {
    return (
        <Section title="Expected by organization">
            <RowCard>
                {records.organizations.map((organization) => {
                    const { currency, year, expectedCents, paidCents } = calculateOrganizationTotals(records, organization, now);
                    return (
                        <ListRow
                            key={organization.id}
                            title={organization.name}
                            subtitle={`${formatMoney(paidCents, currency)} paid in ${year}`}
                            trailing={<Amount cents={expectedCents} currency={currency} />}
                        />
                    );
                })}
            </RowCard>
        </Section>
    );
}
