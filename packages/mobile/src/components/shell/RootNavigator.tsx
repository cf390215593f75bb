import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import { usePendingRoute } from '../../hooks/usePendingRoute';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { useSignOutRetry } from '../../hooks/useSignOutRetry';
import { useAppSelector } from '../../state/hooks';
import { selectCurrentRole, selectUser } from '../../state/session/memberSelectors';
import { selectToken } from '../../state/session/sessionSlice';

/** The only route guard of the app. When a screen stops being allowed, the router falls back to `index`. */
export function RootNavigator(): ReactElement {
    const isSignedIn = useAppSelector((state) => selectToken(state) !== null);
    const hasData = useAppSelector((state) => selectUser(state) !== null);
    const role = useAppSelector(selectCurrentRole);
    useLiveUpdates();
    usePushNotifications();
    usePendingRoute();
    useSignOutRetry();

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="index" options={{ animation: 'none' }} />
            <Stack.Protected guard={!isSignedIn}>
                <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={role === 'official'}>
                <Stack.Screen name="(official)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={role === 'assigner'}>
                <Stack.Screen name="(assigner)" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={hasData && role === null}>
                <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
            </Stack.Protected>
            <Stack.Protected guard={hasData}>
                <Stack.Screen name="account" />
                <Stack.Screen name="invite/[id]" />
                <Stack.Screen name="organization/new" />
                <Stack.Screen name="stub/[id]" />
            </Stack.Protected>
        </Stack>
    );
}
