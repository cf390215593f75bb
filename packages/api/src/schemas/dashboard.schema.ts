import { z } from 'zod';
import { organizationQuerySchema, pageQueryShape } from './common.schema.js';
import { gamePageSchema } from './game.schema.js';

export const dashboardQuerySchema = organizationQuerySchema.extend({
    filter: z.enum(['all', 'flagged', 'open']).default('all').meta({ description: 'Narrows games, not the counts' }),
    ...pageQueryShape,
});

const slotCountsSchema = z
    .object({ filled: z.int(), accepted: z.int(), pending: z.int(), declined: z.int(), unfilled: z.int() })
    .meta({ id: 'SlotCounts' });

const setupChecklistSchema = z
    .object({
        has_rates: z.boolean(),
        has_officials: z.boolean().meta({ description: 'An official is active or invited' }),
        has_games: z.boolean(),
    })
    .meta({ id: 'SetupChecklist' });

export const dashboardSchema = z
    .object({
        counts: slotCountsSchema,
        game_count: z.int(),
        flagged_count: z.int(),
        needs_completion_count: z.int().meta({ description: 'Of all past games' }),
        setup: setupChecklistSchema,
        games: gamePageSchema,
    })
    .meta({ id: 'Dashboard' });

export type Dashboard = z.infer<typeof dashboardSchema>;
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;
