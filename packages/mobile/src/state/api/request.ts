import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import { type ApiFailure, isRetryable, UNEXPECTED_FAILURE } from '../../services/apiFailure';
import { describeHttpError, getRouteTemplate } from '../../services/httpClient';
import type { AppServices } from '../../services/types';
import { selectToken, type SessionRoot, sessionEnded } from '../session/sessionSlice';
import { accessLost, connectionChanged, selectIsOffline, selectSyncData, type SyncRoot } from '../sync/syncSlice';

export interface ThunkExtra {
    services: AppServices;
    httpClient: AxiosInstance;
}

export interface RequestContext {
    dispatch: (action: { type: string }) => unknown;
    getState: () => SessionRoot & SyncRoot;
    extra: ThunkExtra;
}

type RequestResult<Data> = { response: AxiosResponse<Data> } | { error: ApiFailure };

function handleFailure(failure: ApiFailure, config: AxiosRequestConfig, { dispatch, getState, extra }: RequestContext): void {
    // While offline, every retry fails; only the first failure is reported.
    if (isRetryable(failure) && !selectIsOffline(getState()))
        extra.services.crashReporter.recordApiFailure(getRouteTemplate(config));
    dispatch(connectionChanged({ isOffline: failure.code === 'unreachable' || failure.code === 'service_unavailable' }));
    if (failure.code === 'unauthenticated') dispatch(sessionEnded());
}

function isAccessDenied({ code }: ApiFailure): boolean {
    return code === 'membership_revoked' || code === 'role_required';
}

/** Sends every request of the app: adds the token, tracks the connection, and reacts to 401 and 403. */
export async function sendRequest<Data>(config: AxiosRequestConfig, context: RequestContext): Promise<RequestResult<Data>> {
    const token = selectToken(context.getState());
    const memberships = selectSyncData(context.getState())?.memberships;
    const headers = { ...config.headers, Authorization: token ? `Bearer ${token}` : undefined };
    const result = await context.extra.httpClient.request<Data>({ ...config, headers }).then(
        (response) => ({ response }),
        (error: unknown) => ({ error: describeHttpError(error) })
    );

    // The response belongs to a session that has ended since.
    if (selectToken(context.getState()) !== token) return { error: UNEXPECTED_FAILURE };

    if ('error' in result) handleFailure(result.error, config, context);
    else context.dispatch(connectionChanged({ isOffline: false }));

    // If the memberships changed during the request, the cache has been replaced already.
    const hasSameMemberships = selectSyncData(context.getState())?.memberships === memberships;
    if ('error' in result && isAccessDenied(result.error) && hasSameMemberships) context.dispatch(accessLost());
    return result;
}
