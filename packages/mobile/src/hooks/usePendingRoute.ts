import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { getHomeHref, routeOpened, selectPendingHref } from '../state/navigation/navigationSlice';
import { selectCurrentRole } from '../state/session/memberSelectors';

/** Opens the route that openInView() asked for, once the navigator shows the current role's tabs. */
export function usePendingRoute(): void {
    const dispatch = useAppDispatch();
    const pendingHref = useAppSelector(selectPendingHref);
    const role = useAppSelector(selectCurrentRole);
    const [group, subgroup]: string[] = useSegments();
    const isInRoleGroup = group === `(${role})`;
    const showsTabs = isInRoleGroup && subgroup === '(tabs)';
    // The guards are already redirecting from the index route and from any other group.
    const isRedirecting = !isInRoleGroup && (group === undefined || group.startsWith('('));

    useEffect(() => {
        if (!pendingHref || !role || isRedirecting) return;
        if (showsTabs) {
            dispatch(routeOpened());
            router.navigate(pendingHref);
        } else {
            // The screens above the tabs may belong to another organization.
            router.dismissTo(getHomeHref(role));
        }
    }, [dispatch, isRedirecting, pendingHref, role, showsTabs]);
}
