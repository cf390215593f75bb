import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useConfirm } from './useConfirm';

export const DISCARD_QUESTION = {
    title: 'Discard your changes?',
    message: 'What you entered here hasn’t been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
};

/** Asks before the user leaves a screen with unsaved changes. Call the returned function before leaving after a save. */
export function useLeaveGuard(hasChanges: boolean): () => void {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const isLeavingAllowedRef = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        const mayLeave = isLeavingAllowedRef.current || (await confirm(DISCARD_QUESTION));
        if (mayLeave) navigation.dispatch(data.action);
    });

    return () => {
        isLeavingAllowedRef.current = true;
    };
}
