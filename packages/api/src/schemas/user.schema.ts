import { z } from 'zod';
import { createTextSchema, idSchema } from './common.schema.js';

const MAX_PUSH_ID_LENGTH = 512;

/** A person's name. Null and empty text both mean that there is none. */
export const optionalNameSchema = createTextSchema(120)
    .nullable()
    .transform((name) => name || null);

export const userSchema = z
    .object({
        id: idSchema,
        // Null only for a deleted account, which can no longer sign in.
        email: z.string().nullable(),
        display_name: z.string().nullable(),
        notifications_enabled: z.boolean(),
        push_id: z.string().nullable(),
        has_calendar_feed: z.boolean(),
    })
    .meta({ id: 'User' });

export const updateMeSchema = z
    .object({ display_name: optionalNameSchema.optional(), notifications_enabled: z.boolean().optional() })
    .meta({ id: 'UpdateMeRequest' });

export const pushTokenSchema = z
    .object({
        push_id: createTextSchema(MAX_PUSH_ID_LENGTH).min(1),
        platform: z.enum(['ios', 'android']).meta({ id: 'PushPlatform' }),
    })
    .meta({ id: 'PushTokenRequest' });

export type User = z.output<typeof userSchema>;
export type UpdateMeInput = z.output<typeof updateMeSchema>;
export type PushTokenInput = z.output<typeof pushTokenSchema>;
