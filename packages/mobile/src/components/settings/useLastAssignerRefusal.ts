import { useConfirm } from '../../hooks/useConfirm';
import type { ApiFailure } from '../../services/apiFailure';
import { useAppDispatch } from '../../state/hooks';
import { openInView } from '../../state/navigation/navigationSlice';

/** An `onRefusal` handler that explains `last_assigner` and offers to invite an assigner to that organization. */
export function useLastAssignerRefusal(): (failure: ApiFailure) => boolean {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();

    async function offerAssignerInvite({ message, details }: ApiFailure): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Another assigner is needed',
            message,
            confirmLabel: 'Invite an assigner',
            cancelLabel: 'Not now',
        });
        if (isConfirmed) dispatch(openInView({ role: 'assigner', orgId: details?.org_id }, '/invite-member?role=assigner'));
    }

    return (failure) => {
        if (failure.code !== 'last_assigner') return false;
        void offerAssignerInvite(failure);
        return true;
    };
}
