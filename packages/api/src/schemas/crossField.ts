import type { z } from 'zod';

/** Options for a check across fields. By default zod would also run it on fields that failed to parse. */
export function createCrossFieldIssue(field: string, message: string): z.core.$ZodCustomParams {
    return { path: field.split('.'), message, when: (payload) => payload.issues.length === 0 };
}
