import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectToken } from '../state/session/sessionSlice';
import { retrySignOut } from '../state/session/sessionThunks';

/** Completes an offline sign-out at the next start or change of connection. NetInfo reports both. */
export function useSignOutRetry(): void {
    const dispatch = useAppDispatch();
    const isSignedOut = useAppSelector(selectToken) === null;

    useEffect(() => {
        if (isSignedOut) return NetInfo.addEventListener(() => dispatch(retrySignOut()));
    }, [dispatch, isSignedOut]);
}
