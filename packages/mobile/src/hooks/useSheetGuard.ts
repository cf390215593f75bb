import { useState } from 'react';
import { useConfirm } from './useConfirm';
import { DISCARD_QUESTION } from './useLeaveGuard';

interface SheetGuard {
    /** The sheet's `key`. A dismissed sheet has already slid away, and a new key opens it again. */
    sheetKey: number;
    requestClose: () => Promise<void>;
}

/** Asks before a dismissed sheet discards unsaved changes. */
export function useSheetGuard(hasChanges: boolean, onClose: () => void): SheetGuard {
    const confirm = useConfirm();
    const [sheetKey, setSheetKey] = useState(0);

    async function requestClose(): Promise<void> {
        if (!hasChanges || (await confirm(DISCARD_QUESTION))) onClose();
        else setSheetKey(sheetKey + 1);
    }

    return { sheetKey, requestClose };
}
