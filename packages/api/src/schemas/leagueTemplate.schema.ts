import { z } from 'zod';
import { isUniqueBy } from '../utils/collections.js';
import { amountSchema, durationSchema, idSchema, MAX_SLOT_COUNT, nameSchema } from './common.schema.js';

const MAX_RATE_COUNT = 200;

const templateRateSchema = z.object({ officiating_role_id: idSchema, rate_cents: amountSchema }).meta({ id: 'LeagueTemplateRate' });

const leagueTemplateSchema = z
    .object({
        id: z.guid(),
        org_id: z.guid(),
        name: z.string(),
        duration_min: z.int(),
        crew_role_ids: z.array(z.guid()),
        rates: z.array(templateRateSchema),
    })
    .meta({ id: 'LeagueTemplate' });

export const leagueTemplateListSchema = z.object({ items: z.array(leagueTemplateSchema) }).meta({ id: 'LeagueTemplateList' });

export const savedLeagueTemplateSchema = z
    .object({
        ...leagueTemplateSchema.shape,
        applicable_game_count: z.int().meta({ description: 'The number of games that applying the template would change' }),
    })
    .meta({ id: 'SavedLeagueTemplate' });

const templateContentShape = {
    name: nameSchema,
    duration_min: durationSchema,
    crew_role_ids: z.array(idSchema).max(MAX_SLOT_COUNT, `A crew has at most ${MAX_SLOT_COUNT} slots.`),
    rates: z
        .array(templateRateSchema)
        .max(MAX_RATE_COUNT)
        .refine((rates) => isUniqueBy(rates, (rate) => rate.officiating_role_id), 'Give each role one rate.')
        .default([]),
};

export const createLeagueTemplateSchema = z
    .object({ id: idSchema.optional(), org_id: idSchema, ...templateContentShape })
    .meta({ id: 'CreateLeagueTemplateRequest' });

export const updateLeagueTemplateSchema = z.object(templateContentShape).meta({ id: 'UpdateLeagueTemplateRequest' });

export const appliedLeagueTemplateSchema = z.object({ updated_game_count: z.int() }).meta({ id: 'AppliedLeagueTemplate' });

export type LeagueTemplate = z.infer<typeof leagueTemplateSchema>;
export type SavedLeagueTemplate = z.infer<typeof savedLeagueTemplateSchema>;
export type LeagueTemplateContent = z.infer<typeof updateLeagueTemplateSchema>;
export type CreateLeagueTemplateRequest = z.infer<typeof createLeagueTemplateSchema>;
