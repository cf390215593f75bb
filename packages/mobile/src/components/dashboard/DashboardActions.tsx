import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useOrganization } from '../../hooks/useOrganization';
import type { Dashboard } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { getLocalDate } from '../../utils/time';
import { ChipScroller, ChoiceChip, Notice } from '../common';
import { isOpenStatus } from '../games/slotStatus';
import { useRemindPending } from './useRemindPending';

/** The shortcuts that the counts call for. */
export function DashboardActions({ dashboard }: { dashboard: Dashboard }): ReactElement {
    const { timezone } = useOrganization();
    const remindPending = useRemindPending();
    const { counts, games, needs_completion_count } = dashboard;
    const hasOpenSlots = counts.declined + counts.unfilled > 0;

    function openAutoAssign(): void {
        const firstOpenGame = games.items.find((game) => game.slot_statuses.some(isOpenStatus));
        router.push(`/auto-assign?date=${getLocalDate(firstOpenGame?.starts_at ?? Date.now(), timezone)}`);
    }

    return (
        <>
            {needs_completion_count > 0 && (
                <Notice
                    tone="warning"
                    icon="flag-checkered"
                    message={`Needs completion: ${formatCount(needs_completion_count, 'game')}`}
                    action={{ label: 'Review', onPress: () => router.push('/completion') }}
                />
            )}
            {(hasOpenSlots || counts.pending > 0) && (
                <ChipScroller>
                    {hasOpenSlots && <ChoiceChip label="Auto-assign" icon="auto-fix" onPress={openAutoAssign} />}
                    {counts.pending > 0 && (
                        <ChoiceChip label="Remind all pending" icon="bell-ring-outline" onPress={remindPending} />
                    )}
                </ChipScroller>
            )}
        </>
    );
}
