import { useState } from 'react';
import { useLatestRef } from '../../hooks/useLatestRef';
import { useSave } from '../../hooks/useSave';
import { useSheetGuard } from '../../hooks/useSheetGuard';

export interface DraftSheetProps<Value> {
    initialValue: Value;
    /** If set, the sheet stays open until this request succeeds. */
    storeValue?: (value: Value) => Promise<unknown>;
    onDone: (value: Value) => void;
    onClose: () => void;
}

interface SheetDraft<Value> extends ReturnType<typeof useSheetGuard> {
    value: Value;
    setValue: (value: Value) => void;
    submitValue: () => void;
    isSaving: boolean;
}

/** The value that a sheet edits until its Done button is pressed. */
export function useSheetDraft<Value>({ initialValue, storeValue, onDone, onClose }: DraftSheetProps<Value>): SheetDraft<Value> {
    const [value, setValue] = useState(initialValue);
    // Retry must send the value that the sheet shows when it is pressed.
    const valueRef = useLatestRef(value);
    const { save, isSaving } = useSave();
    const guard = useSheetGuard(JSON.stringify(value) !== JSON.stringify(initialValue), onClose);

    function finishEditing(): void {
        onClose();
        onDone(valueRef.current);
    }

    function submitValue(): void {
        if (!storeValue) return finishEditing();
        void save({ request: () => storeValue(valueRef.current), onSuccess: finishEditing });
    }

    return { ...guard, value, setValue, submitValue, isSaving };
}
