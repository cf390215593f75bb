import { useNavigation } from 'expo-router';
import type { Action } from '../components/common/Notice';
import { navigateBack } from '../utils/navigation';
import { useLeaveGuard } from './useLeaveGuard';
import { useToast } from './useToast';

/** Guards a form's unsaved changes. After a save, the returned function shows `toastMessage` and closes the form. */
export function useCloseForm(hasChanges: boolean): (toastMessage: string, toastAction?: Action) => void {
    const navigation = useNavigation();
    const showToast = useToast();
    const allowLeaving = useLeaveGuard(hasChanges);

    return (toastMessage, toastAction) => {
        showToast(toastMessage, toastAction);
        allowLeaving();
        // The user may have left during a slow save, and going back would then close another screen.
        if (navigation.isFocused()) navigateBack();
    };
}
