import { useState } from 'react';
import { useSave } from '../../hooks/useSave';
import { useServices } from '../../hooks/useServices';
import type { PickedFile } from '../../services/types';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

interface SpreadsheetPicker {
    pickFile: () => Promise<void>;
    /** Why the last picked file was refused. */
    refusalMessage: string | null;
}

/** Calls `onPick` only for a file within the server's size limit. */
export function useSpreadsheetPicker(onPick: (file: PickedFile) => void): SpreadsheetPicker {
    const { files } = useServices();
    const { save } = useSave();
    const [refusalMessage, setRefusalMessage] = useState<string | null>(null);

    function checkFile(file: PickedFile | null): void {
        if (!file) return;
        const isTooLarge = (file.size ?? 0) > MAX_FILE_BYTES;
        setRefusalMessage(isTooLarge ? `${file.name} is larger than 10 MB. Split it and import each part.` : null);
        if (!isTooLarge) onPick(file);
    }

    return {
        pickFile: () => save({ request: () => files.pickSpreadsheet(), onSuccess: checkFile, isReadOnly: true }),
        refusalMessage,
    };
}
