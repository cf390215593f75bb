import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '../errors.js';
import { HOUR_MS } from '../utils/time.js';

// High enough for a clinic whose officials all sign in from one network.
export const MAX_AUTH_REQUESTS_PER_HOUR = 1000;

/** Limits requests per IP address and process. The library sets Retry-After. */
export function createAuthRateLimit(): RequestHandler {
    return rateLimit({
        windowMs: HOUR_MS,
        limit: MAX_AUTH_REQUESTS_PER_HOUR,
        standardHeaders: true,
        legacyHeaders: false,
        handler: (_request, _response, next) => {
            next(new ApiError('rate_limited', 'There have been too many sign-in attempts from this network. Try again later.'));
        },
    });
}
