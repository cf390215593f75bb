import { z } from 'zod';

export const calendarFeedSchema = z.object({ url: z.string() }).meta({ id: 'CalendarFeed' });

export const calendarFeedParamsSchema = z.object({ token: z.string().max(100) });
