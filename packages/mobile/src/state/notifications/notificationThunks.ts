import type { PushTarget } from '../../services/types';
import { api } from '../api/endpoints.generated';
import { openInView } from '../navigation/navigationSlice';
import type { AppThunk } from '../store';
import { refreshData } from '../sync/syncThunks';
import { permissionChecked, selectIsPermissionRefused } from './notificationsSlice';

/** Stores `token` on the server. Null means that permission is refused, and removes the stored token. */
function savePushToken(token: string | null): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        dispatch(permissionChecked({ isRefused: token === null }));
        if (token === null) await dispatch(api.endpoints.clearPushToken.initiate());
        else
            await dispatch(
                api.endpoints.registerPushToken.initiate({
                    pushTokenRequest: { push_id: token, platform: services.pushService.platform },
                })
            );
    };
}

/** Android refreshes the token even without permission. Storing that token would stop the e-mails that replace pushes. */
export function replacePushToken(token: string): AppThunk<Promise<void>> {
    return async (dispatch, getState) => {
        if (!selectIsPermissionRefused(getState())) await dispatch(savePushToken(token));
    };
}

export function registerForPush(): AppThunk<Promise<void>> {
    return async (dispatch, _getState, { services }) => {
        // Fetching a token fails while the phone is offline; the next return to the foreground tries again.
        const token = await services.pushService.register().catch(() => undefined);
        if (token !== undefined) await dispatch(savePushToken(token));
    };
}

function openTargetRoute({ screen, org_id: orgId, id = '' }: PushTarget): AppThunk {
    switch (screen) {
        case 'assignment':
            return openInView({ role: 'official' }, { pathname: '/assignment/[id]', params: { id } });
        case 'stub':
            return openInView({ role: 'official' }, { pathname: '/stub/[id]', params: { id } });
        case 'game':
            return openInView({ role: 'assigner', orgId }, { pathname: '/game/[id]', params: { id } });
        case 'dashboard':
            return openInView({ role: 'assigner', orgId }, '/dashboard');
        default:
            return openInView({ role: 'official' }, `/${screen}`);
    }
}

export function openPushTarget(target: PushTarget): AppThunk<Promise<void>> {
    return async (dispatch) => {
        // The cache predates the notification, so the target may not be in it yet.
        await dispatch(refreshData());
        dispatch(openTargetRoute(target));
    };
}
