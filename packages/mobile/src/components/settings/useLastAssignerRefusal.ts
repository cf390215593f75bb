import { useConfirm } from '../../hooks/useConfirm';
import type { ApiFailure } from '../../services/apiFailure';
import { useAppDispatch } from '../../state/hooks';
import { openInView } from '../../state/navigation/navigationSlice';

/** An `onRefusal` handler that explains `last_assigner` and offers that organization's Officials tab. */
export function useLastAssignerRefusal(): (failure: ApiFailure) => boolean {
    const dispatch = useAppDispatch();
    const confirm = useConfirm();

    async function offerOfficialsTab({ message, details }: ApiFailure): Promise<void> {
        const isConfirmed = await confirm({
            title: 'Another assigner is needed',
            message,
            confirmLabel: 'Open Officials',
            cancelLabel: 'Not now',
        });
        if (isConfirmed) dispatch(openInView({ role: 'assigner', orgId: details?.org_id }, '/officials'));
    }

    return (failure) => {
        if (failure.code !== 'last_assigner') return false;
        void offerOfficialsTab(failure);
        return true;
    };
}
