import { z } from 'zod';
import { createTextSchema } from './common.schema.js';

export const calendarFeedSchema = z.object({ url: z.string() }).meta({ id: 'CalendarFeed' });

export const calendarFeedParamsSchema = z.object({ token: createTextSchema(100) });
