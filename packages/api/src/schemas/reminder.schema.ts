import { z } from 'zod';
import { instantSchema, organizationQuerySchema } from './common.schema.js';

export const remindPendingSchema = organizationQuerySchema.meta({ id: 'RemindPendingRequest' });

export const reminderResultSchema = z
    .object({
        reminded_count: z.int(),
        already_reminded_count: z.int().meta({ description: 'Officials skipped because they have had that day’s reminder.' }),
        deferred_until: instantSchema.nullable().meta({ description: 'Set at night, when reminders wait until 07:00.' }),
    })
    .meta({ id: 'ReminderResult' });

export type ReminderResult = z.output<typeof reminderResultSchema>;
