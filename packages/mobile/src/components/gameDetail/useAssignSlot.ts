import { useConfirm } from '../../hooks/useConfirm';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { type Assignment, useAssignSlotMutation } from '../../state/api/endpoints.generated';
import { isHeldStatus } from '../games/slotStatus';

type Official = Pick<Assignment, 'user_id' | 'display_name'>;

interface SlotAssigner {
    /** `official` is null to clear the slot. The official who declined the slot is asked again. */
    assignOfficial: (slot: Assignment, official: Official | null) => Promise<void>;
    isAssigning: boolean;
}

export function useAssignSlot(): SlotAssigner {
    const confirm = useConfirm();
    const showToast = useToast();
    const { save, isSaving } = useSave();
    const [assignSlot] = useAssignSlotMutation();

    function confirmRemoval(slot: Assignment, official: Official | null): Promise<boolean | null> {
        return confirm({
            title: `Take ${slot.display_name} off this game?`,
            message: official
                ? `${official.display_name} will be asked instead. Both will be notified.`
                : 'They will be notified, and the slot will be unfilled.',
            confirmLabel: official ? 'Reassign' : 'Clear slot',
            isDestructive: !official,
        });
    }

    async function assignOfficial(slot: Assignment, official: Official | null): Promise<void> {
        if (isHeldStatus(slot.status) && !(await confirmRemoval(slot, official))) return;
        const userId = official?.user_id ?? null;
        const assignSlotRequest = { user_id: userId, ask_again: userId === slot.user_id };
        await save({
            request: () => assignSlot({ id: slot.id, assignSlotRequest }).unwrap(),
            onSuccess: () => showToast(official ? `${official.display_name} was asked.` : 'Slot cleared.'),
        });
    }

    return { assignOfficial, isAssigning: isSaving };
}
