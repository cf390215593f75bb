import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useToast } from '../../hooks/useToast';
import { navigateBack } from '../../utils/navigation';

/** Leaves the detail after an answer: to the list that opened it, or else to Schedule's first tab. */
export function useReturnToSchedule(): (toastMessage: string) => void {
    const { origin } = useLocalSearchParams<{ origin?: string }>();
    const navigation = useNavigation();
    const showToast = useToast();
    return (toastMessage) => {
        showToast(toastMessage);
        if (!navigation.isFocused()) return;
        if (origin === 'schedule') navigateBack();
        else router.dismissTo('/schedule');
    };
}
