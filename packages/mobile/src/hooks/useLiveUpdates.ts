import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { openEventSocket } from '../services/eventSocket';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectToken } from '../state/session/sessionSlice';
import { connectionChanged, selectIsOffline, selectSyncFailure } from '../state/sync/syncSlice';
import { refreshRequested, syncData } from '../state/sync/syncThunks';
import { useServices } from './useServices';

const RETRY_INTERVAL_MS = 10_000;

// By default NetInfo polls a Google address; the app's own requests tell whether the server is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Keeps the signed-in user's data current: at start, on socket events, in the foreground and after an outage. */
export function useLiveUpdates(): void {
    const dispatch = useAppDispatch();
    const { apiUrl } = useServices();
    const token = useAppSelector(selectToken);
    const needsRetry = useAppSelector((state) => selectIsOffline(state) || selectSyncFailure(state) !== null);

    useEffect(() => {
        if (!token) return;
        const requestRefresh = (): void => void dispatch(refreshRequested());
        void dispatch(syncData());
        const closeSocket = openEventSocket(apiUrl, token, requestRefresh);
        const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && requestRefresh());
        const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
            if (isConnected === false) dispatch(connectionChanged({ isOffline: true }));
            // Also when disconnected: the outcome of this request corrects a late response or a wrong report.
            requestRefresh();
        });
        return () => {
            closeSocket();
            appStateSubscription.remove();
            unsubscribeNetInfo();
        };
    }, [apiUrl, dispatch, token]);

    useEffect(() => {
        if (!token || !needsRetry) return;
        const timer = setInterval(() => dispatch(refreshRequested()), RETRY_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [dispatch, needsRetry, token]);
}
