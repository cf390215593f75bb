import type { z } from 'zod';
import { ApiError } from '../errors.js';

const MAX_REPORTED_FIELD_COUNT = 20;

/** Parses one part of a request, or throws `invalid_request` with the invalid fields. */
export function parseInput<Output>(schema: z.ZodType<Output>, value: unknown): Output {
    const result = schema.safeParse(value);
    if (result.success) return result.data;

    const fields = result.error.issues
        .slice(0, MAX_REPORTED_FIELD_COUNT)
        .map((issue) => ({ field: issue.path.join('.') || 'body', message: issue.message }));
    throw new ApiError('invalid_request', 'Some of the details aren’t valid. Check them and try again.', { fields });
}
