import { z } from 'zod';
import { gameLabelSchema } from './availability.schema.js';
import {
    createPageSchema,
    createTextSchema,
    crewUserIdsSchema,
    durationTextSchema,
    idSchema,
    instantInputSchema,
    organizationQuerySchema,
    pageQueryShape,
} from './common.schema.js';

export const candidateQuerySchema = organizationQuerySchema.extend({
    starts_at: instantInputSchema,
    duration_min: durationTextSchema,
    officiating_role_id: idSchema,
    league_event: createTextSchema(200).default(''),
    venue_name: createTextSchema(200).default(''),
    game_id: idSchema.optional().meta({ description: 'The game being edited, saved or not. Its stored time is ignored.' }),
    crew_user_ids: crewUserIdsSchema
        .optional()
        .meta({ description: 'Comma-separated officials in the game’s other slots. The default is the stored crew.' }),
    user_id: idSchema.optional().meta({ description: 'Checks only this official.' }),
    search: createTextSchema(120).optional(),
    ...pageQueryShape,
});

export type CandidateQuery = z.output<typeof candidateQuerySchema>;

export const conflictCodeSchema = z
    .enum(['in_crew', 'overlap', 'booked_elsewhere', 'declined', 'blocked', 'not_qualified', 'daily_limit', 'travel_time'])
    .meta({ id: 'ConflictCode' });

export type ConflictCode = z.output<typeof conflictCodeSchema>;

const qualificationKindSchema = z.enum(['role', 'league', 'venue']).meta({ id: 'QualificationKind' });

export type QualificationKind = z.output<typeof qualificationKindSchema>;

const conflictSchema = z
    .object({
        code: conflictCodeSchema,
        /** For overlap and travel_time, if the other game belongs to this organization. */
        game: gameLabelSchema.optional(),
        /** For blocked. */
        is_all_day: z.boolean().optional(),
        /** For not_qualified. */
        qualification: qualificationKindSchema.optional(),
        /** For daily_limit. */
        max_games_per_day: z.int().optional(),
    })
    .meta({ id: 'CandidateConflict' });

export type Conflict = z.output<typeof conflictSchema>;

const candidateSchema = z
    .object({
        user_id: idSchema,
        display_name: z.string(),
        status: z.enum(['available', 'warning', 'forbidden']).meta({ id: 'CandidateStatus' }),
        reason: z.union([conflictSchema, z.null()]),
        week_game_count: z.int().meta({ description: 'Other games in this organization from Monday to Sunday.' }),
        same_venue_game: z.union([gameLabelSchema, z.null()]).meta({ description: 'The nearest game at the venue that day.' }),
    })
    .meta({ id: 'OfficialCandidate' });

export type Candidate = z.output<typeof candidateSchema>;

export const candidatePageSchema = createPageSchema(candidateSchema).meta({ id: 'OfficialCandidatePage' });
