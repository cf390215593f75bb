import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { openPushTarget, registerForPush, replacePushToken } from '../state/notifications/notificationThunks';
import { selectCurrentRole } from '../state/session/memberSelectors';
import { refreshRequested } from '../state/sync/syncThunks';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Registers for pushes and handles them. Permission is asked only once the user belongs to an organization. */
export function usePushNotifications(): void {
    const dispatch = useAppDispatch();
    const showToast = useToast();
    const { pushService } = useServices();
    const isMember = useAppSelector((state) => selectCurrentRole(state) !== null);

    useEffect(() => {
        if (!isMember) return;
        void dispatch(registerForPush());
        // The user may have changed the permission in the phone's settings.
        const appStateSubscription = AppState.addEventListener(
            'change',
            (state) => state === 'active' && dispatch(registerForPush())
        );
        const unsubscribers = [
            () => appStateSubscription.remove(),
            pushService.onTokenChange((token) => dispatch(replacePushToken(token))),
            pushService.onOpen((target) => dispatch(openPushTarget(target))),
            pushService.onReceive(({ title, body, target }) => {
                dispatch(refreshRequested());
                showToast(
                    `${title}\n${body}`,
                    target ? { label: 'View', onPress: () => dispatch(openPushTarget(target)) } : undefined
                );
            }),
        ];
        return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [dispatch, isMember, pushService, showToast]);
}
