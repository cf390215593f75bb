import { useState } from 'react';
import { useSheetGuard } from '../../hooks/useSheetGuard';

export interface DraftSheetProps<Value> {
    initialValue: Value;
    onDone: (value: Value) => void;
    onClose: () => void;
}

interface SheetDraft<Value> extends ReturnType<typeof useSheetGuard> {
    value: Value;
    setValue: (value: Value) => void;
    submitValue: () => void;
}

/** The value that a sheet edits until its Done button is pressed. */
export function useSheetDraft<Value>({ initialValue, onDone, onClose }: DraftSheetProps<Value>): SheetDraft<Value> {
    const [value, setValue] = useState(initialValue);
    const guard = useSheetGuard(JSON.stringify(value) !== JSON.stringify(initialValue), onClose);

    function submitValue(): void {
        onClose();
        onDone(value);
    }

    return { ...guard, value, setValue, submitValue };
}
