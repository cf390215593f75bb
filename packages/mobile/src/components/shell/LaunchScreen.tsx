import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { getHomeHref } from '../../state/navigation/navigationSlice';
import { selectCurrentRole, selectUser } from '../../state/session/memberSelectors';
import { selectToken } from '../../state/session/sessionSlice';
import { signOut } from '../../state/session/sessionThunks';
import { selectSyncFailure } from '../../state/sync/syncSlice';
import { syncData } from '../../state/sync/syncThunks';
import { Button, ErrorState, LoadingState, Screen, ScreenScroll } from '../common';
import { BrandHeader } from './BrandHeader';

/** Sends the user to their first screen, and waits for the first sync if there is no cache. */
export function LaunchScreen(): ReactElement {
    const dispatch = useAppDispatch();
    const token = useAppSelector(selectToken);
    const user = useAppSelector(selectUser);
    const role = useAppSelector(selectCurrentRole);
    const failure = useAppSelector(selectSyncFailure);

    if (!token) return <Redirect href="/sign-in" />;
    if (role) return <Redirect href={getHomeHref(role)} />;
    if (user) return <Redirect href="/welcome" />;
    return (
        <Screen
            header={<BrandHeader />}
            footer={failure && <Button variant="text" label="Sign out" onPress={() => dispatch(signOut())} />}
        >
            <ScreenScroll>
                {failure ? <ErrorState error={failure} onRetry={() => dispatch(syncData())} /> : <LoadingState />}
            </ScreenScroll>
        </Screen>
    );
}
