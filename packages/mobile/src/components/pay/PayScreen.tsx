import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { toApiFailure } from '../../services/apiFailure';
import { useAppSelector } from '../../state/hooks';
import { selectPayRecords } from '../../state/pay/paySelectors';
import { calculateCurrencyTotals } from '../../state/pay/payTotals';
import { selectHasSeveralOrganizations } from '../../state/schedule/organizationFilterSlice';
import { layout } from '../../styles/layout';
import { Button, EmptyState, Notice, Screen } from '../common';
import { OrganizationFilterPill } from '../schedule/OrganizationFilterPill';
import { TabHeader } from '../shell/TabHeader';
import { AmountList } from './AmountList';
import { createOwnStubItem, createUnpaidItems } from './payItems';
import { CurrencyTotals, OrganizationTotals } from './PayTotals';
import { type OlderStubs, useOlderStubs } from './useOlderStubs';

function OlderStubsControl({ olderStubs }: { olderStubs: OlderStubs }): ReactElement | null {
    const { hasMore, isLoading, error, loadMore } = olderStubs;
    if (!hasMore) return null;
    if (error && !isLoading) {
        return <Notice tone="error" message={toApiFailure(error).message} action={{ label: 'Retry', onPress: loadMore }} />;
    }
    return <Button variant="text" label="Show older stubs" loading={isLoading} onPress={loadMore} />;
}

export function PayScreen(): ReactElement {
    const now = useNow();
    const records = useAppSelector(selectPayRecords);
    const hasSeveralOrganizations = useAppSelector(selectHasSeveralOrganizations);
    const olderStubs = useOlderStubs(records.stubs);
    const currencyTotals = useMemo(() => calculateCurrencyTotals(records, now), [records, now]);
    const items = useMemo(
        () => [
            ...createUnpaidItems(records.unpaidGames, hasSeveralOrganizations),
            ...[...records.stubs, ...olderStubs.stubs].map(createOwnStubItem),
        ],
        [records, hasSeveralOrganizations, olderStubs.stubs]
    );

    const header = (
        <TabHeader title="Pay">
            {currencyTotals.map((totals) => (
                <CurrencyTotals key={totals.currency + totals.year} totals={totals} isOnlyCurrency={currencyTotals.length === 1} />
            ))}
            {hasSeveralOrganizations && (
                <View style={layout.row}>
                    <OrganizationFilterPill />
                </View>
            )}
        </TabHeader>
    );
    return (
        <Screen header={header}>
            <AmountList
                items={items}
                header={records.organizations.length > 1 && items.length > 0 && <OrganizationTotals records={records} now={now} />}
                footer={<OlderStubsControl olderStubs={olderStubs} />}
                empty={
                    <EmptyState
                        icon="wallet-outline"
                        title={olderStubs.hasMore ? 'No recent pay' : 'No pay yet'}
                        message="A game you worked shows up here once your assigner marks it complete."
                    />
                }
            />
        </Screen>
    );
}
