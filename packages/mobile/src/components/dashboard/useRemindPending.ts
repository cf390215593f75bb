import { useConfirm } from '../../hooks/useConfirm';
import { useOrganization } from '../../hooks/useOrganization';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type ReminderResult, useRemindPendingOfficialsMutation } from '../../state/api/endpoints.generated';
import { formatCount } from '../../utils/text';
import { formatTime } from '../../utils/timeFormat';

function describeResult(result: ReminderResult, timezone: string): string {
    if (result.reminded_count === 0) {
        return result.already_reminded_count > 0 ? 'Everyone pending has already been reminded.' : 'Nobody needs a reminder.';
    }
    const officials = formatCount(result.reminded_count, 'official');
    if (result.deferred_until) return `${officials} will be reminded at ${formatTime(result.deferred_until, timezone)}.`;
    return `${officials} reminded.`;
}

export function useRemindPending(): () => Promise<void> {
    const { id: orgId, timezone } = useOrganization();
    const confirm = useConfirm();
    const showToast = useToast();
    const { save } = useSave();
    const [remindPendingOfficials] = useRemindPendingOfficialsMutation();

    return async () => {
        const isConfirmed = await confirm({
            title: 'Remind all pending?',
            message: 'Each official who has yet to answer gets one reminder, at most once a day.',
            confirmLabel: 'Remind',
        });
        if (!isConfirmed) return;
        await save({
            request: () => remindPendingOfficials({ remindPendingRequest: { org_id: orgId } }).unwrap(),
            onSuccess: (result) => showToast(describeResult(result, timezone)),
        });
    };
}
