export const STATUS_BY_ERROR_CODE = {
    invalid_request: 400,
    code_invalid: 400,
    unauthenticated: 401,
    membership_revoked: 403,
    role_required: 403,
    https_required: 403,
    not_found: 404,
    assignment_overlap: 409,
    decline_deadline_passed: 409,
    assignment_closed: 409,
    assignment_paid: 409,
    game_changed: 409,
    game_not_started: 409,
    game_closed: 409,
    stub_changed: 409,
    stub_issued: 409,
    last_assigner: 409,
    invite_closed: 409,
    name_taken: 409,
    currency_locked: 409,
    payload_too_large: 413,
    negative_net: 422,
    empty_stub: 422,
    invalid_base_line: 422,
    not_an_official: 422,
    import_unreadable: 422,
    import_ambiguous: 422,
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

interface FieldError {
    /** The dotted path of the field, such as `slots.0.user_id`. */
    field: string;
    message: string;
}

interface ErrorDetails {
    fields?: FieldError[];
    /** Also sent as the Retry-After header. */
    retry_after_seconds?: number;
    [name: string]: unknown;
}

/** A refusal. `message` is a sentence for the app's user; `details` names fields and values for a programmer. */
export class ApiError extends Error {
    constructor(
        readonly code: ErrorCode,
        message: string,
        readonly details?: ErrorDetails
    ) {
        super(message);
    }

    get status(): number {
        return STATUS_BY_ERROR_CODE[this.code];
    }
}

/** Also used for records that the caller may not see, so that their existence is not revealed. */
export function createNotFoundError(): ApiError {
    return new ApiError('not_found', 'We couldn’t find that. It may have been removed.');
}

export function createFieldError(field: string, message: string): ApiError {
    return new ApiError('invalid_request', message, { fields: [{ field, message }] });
}

export function createNameTakenError(message: string): ApiError {
    return new ApiError('name_taken', message, { fields: [{ field: 'name', message }] });
}

export function createUnauthenticatedError(): ApiError {
    return new ApiError('unauthenticated', 'Please sign in again.');
}
