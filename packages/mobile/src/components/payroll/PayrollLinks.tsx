import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { formatNumber } from '../../utils/text';
import { ChipScroller, ChoiceChip } from '../common';

export function PayrollLinks({ draftCount }: { draftCount: number }): ReactElement {
    return (
        <ChipScroller>
            {draftCount > 0 && (
                <ChoiceChip
                    icon="pencil-outline"
                    label={`Drafts (${formatNumber(draftCount)})`}
                    onPress={() => router.push('/issued-stubs?status=draft')}
                />
            )}

            <ChoiceChip icon="receipt-text-outline" label="Issued stubs" onPress={() => router.push('/issued-stubs')} />
            <ChoiceChip icon="cash-multiple" label="Rates" onPress={() => router.push('/rates')} />
            <ChoiceChip icon="tray-arrow-up" label="Export" onPress={() => router.push('/payroll-export')} />
        </ChipScroller>
    );
}
