import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getEntryStatus, needsWorkConfirmation, type ScheduleEntry } from '../../state/schedule/scheduleEntries';
import { formatMoney } from '../../utils/money';
import { Notice } from '../common';

function CanceledNotice({ entry: { assignment, organization } }: { entry: ScheduleEntry }): ReactElement {
    const feeCents = assignment.cancellation_fee_cents;
    const feeText = feeCents > 0 ? ` Your cancellation fee is ${formatMoney(feeCents, organization.currency)}.` : '';
    return <Notice icon="cancel" message={`This game was canceled.${feeText}`} />;
}

function CompletedNotice({ entry: { assignment, organization } }: { entry: ScheduleEntry }): ReactElement {
    const { worked, paid_stub_id: stubId, pay_status: payStatus, rate_cents: rateCents } = assignment;
    if (!worked) return <Notice message="Your assigner didn’t mark you as having worked this game." />;
    if (stubId) {
        const openStub = (): void => router.push({ pathname: '/stub/[id]', params: { id: stubId } });
        return <Notice tone="success" message="You were paid for this game." action={{ label: 'View stub', onPress: openStub }} />;
    }
    const payText =
        payStatus === 'expected' ? ` Expect ${formatMoney(rateCents, organization.currency)} on your next pay stub.` : '';
    return <Notice tone="success" message={`You worked this game.${payText}`} />;
}

/** Explains every state that the chip and the buttons do not. */
export function StatusNotice({ entry }: { entry: ScheduleEntry }): ReactElement | null {
    const status = getEntryStatus(entry);
    if (status === 'canceled') return <CanceledNotice entry={entry} />;
    if (status === 'completed') return <CompletedNotice entry={entry} />;
    if (status === 'declined') {
        const reason = entry.assignment.decline_reason;
        return <Notice message={reason ? `You declined this game: “${reason}”` : 'You declined this game.'} />;
    }
    if (!needsWorkConfirmation(entry)) return null;
    return (
        <Notice
            tone="warning"
            icon="clipboard-check-outline"
            message="Your assigner says you worked this game. Confirm it to be paid."
        />
    );
}
