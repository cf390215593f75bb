import { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, create, isAxiosError } from 'axios';
import { type ApiFailure, isErrorBody, UNEXPECTED_FAILURE, UNREACHABLE_FAILURE } from './apiFailure';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl: string): AxiosInstance {
    return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: (status) => status < 400 });
}

function readErrorBody({ data }: AxiosResponse<unknown>): unknown {
    if (!(data instanceof ArrayBuffer)) return data;
    try {
        return JSON.parse(new TextDecoder().decode(data));
    } catch {
        return null;
    }
}

export function describeHttpError(error: unknown): ApiFailure {
    if (!isAxiosError(error)) return UNEXPECTED_FAILURE;
    if (!error.response) return UNREACHABLE_FAILURE;
    const body = readErrorBody(error.response);
    // An error without the API's body comes from a proxy or a captive portal, so it must not sign the user out.
    return isErrorBody(body) ? { ...body, status: error.response.status } : UNREACHABLE_FAILURE;
}

/** "POST /games/:id/cancel": the request without its ids, query or body. */
export function getRouteTemplate({ method = 'GET', url = '' }: AxiosRequestConfig): string {
    const segments = url.split('/').map((segment) => (/^[a-z-]*$/.test(segment) ? segment : ':id'));
    return `${method.toUpperCase()} ${segments.join('/')}`;
}
