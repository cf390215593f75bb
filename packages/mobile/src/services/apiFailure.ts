import type { ErrorBody } from '../state/api/endpoints.generated';

/** A failed request. It is a plain object, so that Redux can store it and no crash report carries its text. */
export interface ApiFailure extends Omit<ErrorBody, 'code'> {
    /** Null if no response arrived. */
    status: number | null;
    code: ErrorBody['code'] | 'unreachable';
}

export const UNREACHABLE_FAILURE: ApiFailure = {
    status: null,
    code: 'unreachable',
    message: 'Whistlebook can’t be reached. Check your connection.',
};

export const UNEXPECTED_FAILURE: ApiFailure = {
    status: null,
    code: 'internal_error',
    message: 'Something went wrong. Please try again.',
};

export function isErrorBody(value: unknown): value is ErrorBody {
    return typeof value === 'object' && value !== null && 'code' in value && 'message' in value;
}

export function isApiFailure(value: unknown): value is ApiFailure {
    return isErrorBody(value) && 'status' in value;
}

export function toApiFailure(error: unknown): ApiFailure {
    return isApiFailure(error) ? error : UNEXPECTED_FAILURE;
}

/** True if the same request may succeed later, because the server did not refuse it. */
export function isRetryable({ status }: ApiFailure): boolean {
    return status === null || status >= 500;
}
