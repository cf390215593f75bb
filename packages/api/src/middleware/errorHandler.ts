import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import type { Logger } from 'pino';
import { isConnectionError } from '../db/connectionErrors.js';
import { ApiError, createFieldError } from '../errors.js';

/** Express and its body parser mark errors caused by the request with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | undefined {
    const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
    return status >= 400 && status < 500 ? status : undefined;
}

export function createUnavailableError(): ApiError {
    return new ApiError('service_unavailable', 'Whistlebook is unavailable right now. Please try again in a moment.');
}

function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof pg.DatabaseError && error.constraint === 'assignments_no_overlap') {
        return new ApiError('assignment_overlap', 'An official is already booked at that time.');
    }
    const clientErrorStatus = getClientErrorStatus(error);
    if (clientErrorStatus === 413) return new ApiError('payload_too_large', 'That is too much to send at once.');
    if (clientErrorStatus) return createFieldError(error instanceof URIError ? 'path' : 'body', 'The request couldn’t be read.');
    if (isConnectionError(error)) return createUnavailableError();
    return new ApiError('internal_error', 'Something went wrong on our side. Please try again.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
    return (error: unknown, request, response, _next) => {
        const { status, code, message, details } = toApiError(error);
        if (status >= 500) logger[status === 503 ? 'warn' : 'error']({ err: error, route: request.route?.path }, 'Request failed');
        if (response.headersSent) {
            response.destroy();
            return;
        }
        if (details?.retry_after_seconds) response.set('Retry-After', String(details.retry_after_seconds));
        response.status(status).json({ code, message, details });
    };
}
