import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { getHomeHref, routeOpened, selectPendingHref } from '../state/navigation/navigationSlice';
import { selectCurrentRole } from '../state/session/memberSelectors';

/** Opens the route that openInView() asked for, once the navigator is inside the current role's group. */
export function usePendingRoute(): void {
    const dispatch = useAppDispatch();
    const pendingHref = useAppSelector(selectPendingHref);
    const role = useAppSelector(selectCurrentRole);
    const group: string | undefined = useSegments()[0];

    useEffect(() => {
        if (!pendingHref || !role) return;
        if (group === `(${role})`) {
            dispatch(routeOpened());
            router.navigate(pendingHref);
        } else if (group !== undefined && !group.startsWith('(')) {
            // A screen outside the groups is on top. In any other case the guards are already redirecting.
            router.dismissTo(getHomeHref(role));
        }
    }, [dispatch, group, pendingHref, role]);
}
