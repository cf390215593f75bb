import { z } from 'zod';
import { isUniqueBy } from '../utils/collections.js';
import {
    createPageSchema,
    dateSchema,
    idSchema,
    MAX_SLOT_COUNT,
    organizationQuerySchema,
    pageQueryShape,
    versionSchema,
} from './common.schema.js';
import { gameDetailSchema } from './game.schema.js';

const MAX_BATCH_SIZE = 2000;

const substituteSchema = z
    .object({
        assignment_id: idSchema.meta({ description: 'The current row of the slot' }),
        user_id: idSchema.meta({ description: 'The official who worked the slot; their row is marked as worked' }),
    })
    .meta({ id: 'Substitute' });

const completionShape = {
    worked_assignment_ids: z.array(idSchema).max(MAX_SLOT_COUNT),
    substitutes: z
        .array(substituteSchema)
        .max(MAX_SLOT_COUNT)
        .refine((substitutes) => isUniqueBy(substitutes, (substitute) => substitute.assignment_id), 'Pick one substitute per slot.')
        .optional(),
    version: versionSchema.optional(),
};

export const completeGameSchema = z.object(completionShape).meta({ id: 'CompleteGameRequest' });

export const completeGamesSchema = z
    .object({
        org_id: idSchema,
        games: z
            .array(z.object({ game_id: idSchema, ...completionShape }).meta({ id: 'GameCompletion' }))
            .max(MAX_BATCH_SIZE)
            .refine((games) => isUniqueBy(games, (game) => game.game_id), 'List each game once.'),
    })
    .meta({ id: 'CompleteGamesRequest' });

export const completeGamesResultSchema = z
    .object({
        game_count: z.int(),
        worked_count: z.int(),
        unconfirmed_count: z.int().meta({ description: 'The worked assignments that are still pending' }),
    })
    .meta({ id: 'CompleteGamesResult' });

export const completionQueueQuerySchema = organizationQuerySchema.extend({ date: dateSchema.optional(), ...pageQueryShape });

export const gameDetailPageSchema = createPageSchema(gameDetailSchema).meta({ id: 'GameDetailPage' });

export const confirmAssignmentsSchema = z
    .object({ org_id: idSchema, assignment_ids: z.array(idSchema).max(MAX_BATCH_SIZE) })
    .meta({ id: 'ConfirmAssignmentsRequest' });

export const confirmAssignmentsResultSchema = z.object({ confirmed_count: z.int() }).meta({ id: 'ConfirmAssignmentsResult' });

export type Substitute = z.infer<typeof substituteSchema>;
export type Completion = z.infer<typeof completeGameSchema>;
export type GameCompletion = z.infer<typeof completeGamesSchema>['games'][number];
export type CompleteGamesResult = z.infer<typeof completeGamesResultSchema>;
export type CompletionQueueQuery = z.infer<typeof completionQueueQuerySchema>;
