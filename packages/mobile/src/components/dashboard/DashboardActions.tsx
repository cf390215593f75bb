import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Dashboard } from '../../state/api/endpoints.generated';
import { formatCount, preventLineBreaks } from '../../utils/text';
import { ChipScroller, ChoiceChip, Notice } from '../common';
import { useOpenAutoAssign } from './useOpenAutoAssign';
import { useRemindPending } from './useRemindPending';

/** The shortcuts that apply to the dashboard's counts. */
export function DashboardActions({ dashboard }: { dashboard: Dashboard }): ReactElement {
    const openAutoAssign = useOpenAutoAssign();
    const remindPending = useRemindPending();
    const { counts, needs_completion_count } = dashboard;
    const hasOpenSlots = counts.declined + counts.unfilled > 0;

    return (
        <>
            {needs_completion_count > 0 && (
                <Notice
                    tone="warning"
                    icon="flag-checkered"
                    message={`Needs completion: ${preventLineBreaks(formatCount(needs_completion_count, 'game'))}`}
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
