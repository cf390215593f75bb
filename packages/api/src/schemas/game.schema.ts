import { z } from 'zod';
import { assignmentSchema, assignmentStatusSchema } from './assignment.schema.js';
import {
    booleanTextSchema,
    createPageSchema,
    createTextSchema,
    crewUserIdsSchema,
    dateSchema,
    durationSchema,
    durationTextSchema,
    idSchema,
    instantInputSchema,
    instantSchema,
    MAX_SLOT_COUNT,
    organizationQuerySchema,
    pageQueryShape,
    versionSchema,
} from './common.schema.js';

const MAX_CANCELED_GAME_COUNT = 5000;

const gameStatusSchema = z.enum(['scheduled', 'completed', 'canceled']).meta({ id: 'GameStatus' });

export const gameSchema = z
    .object({
        id: z.guid(),
        org_id: z.guid(),
        starts_at: instantSchema,
        ends_at: instantSchema,
        duration_min: z.int(),
        venue_name: z.string(),
        venue_address: z.string(),
        playing_field_name: z.string().nullable(),
        league_event: z.string(),
        home_team: z.string().nullable(),
        away_team: z.string().nullable(),
        game_number: z.string().nullable(),
        notes: z.string().nullable(),
        status: gameStatusSchema,
        version: z.int(),
        updated_at: instantSchema,
    })
    .meta({ id: 'Game' });

const gameFlagsShape = {
    is_flagged: z.boolean().meta({ description: 'Within 48 hours, with a declined or unfilled slot' }),
    needs_completion: z.boolean().meta({ description: 'Ended and not yet marked complete' }),
};

export const gameDetailSchema = z
    .object({ ...gameSchema.shape, ...gameFlagsShape, assignments: z.array(assignmentSchema) })
    .meta({ id: 'GameDetail' });

const gameSummarySchema = z
    .object({
        ...gameSchema.shape,
        ...gameFlagsShape,
        slot_statuses: z.array(assignmentStatusSchema).meta({ description: 'The status of each slot, in slot order' }),
    })
    .meta({ id: 'GameSummary' });

export const gamePageSchema = createPageSchema(gameSummarySchema).meta({ id: 'GamePage' });

/** An omitted field stays undefined, so that an update leaves it unchanged. */
function createDetailSchema(maxLength: number): z.ZodOptional<z.ZodType<string | null, string | null>> {
    return createTextSchema(maxLength)
        .nullable()
        .transform((value) => value || null)
        .optional();
}

const venueNameSchema = createTextSchema(200);
const venueAddressSchema = createTextSchema(300);
const leagueEventSchema = createTextSchema(120);

export const TEXT_FIELDS = [
    'venue_name',
    'playing_field_name',
    'venue_address',
    'league_event',
    'home_team',
    'away_team',
    'game_number',
    'notes',
] as const;

export const gameFieldsSchema = z.object({
    starts_at: instantInputSchema,
    duration_min: durationSchema,
    venue_name: venueNameSchema,
    venue_address: venueAddressSchema,
    league_event: leagueEventSchema.min(1, 'Enter a league or event.'),
    playing_field_name: createDetailSchema(120),
    home_team: createDetailSchema(200),
    away_team: createDetailSchema(200),
    game_number: createDetailSchema(60),
    notes: createDetailSchema(2000),
});

const slotInputSchema = z
    .object({
        assignment_id: idSchema.nullish().meta({ description: 'The current row of an existing slot' }),
        officiating_role_id: idSchema,
        user_id: idSchema.nullish(),
        ask_again: z.boolean().optional().meta({ description: 'Offers a declined slot to the same official again' }),
    })
    .meta({ id: 'SlotInput' });

const slotsSchema = z.array(slotInputSchema).max(MAX_SLOT_COUNT, `A crew has at most ${MAX_SLOT_COUNT} slots.`);

export const createGameSchema = z
    .object({ id: idSchema.optional(), org_id: idSchema, ...gameFieldsSchema.shape, slots: slotsSchema })
    .meta({ id: 'CreateGameRequest' });

export const updateGameSchema = z
    .object({ version: versionSchema, reconfirm: z.boolean().optional(), ...gameFieldsSchema.shape, slots: slotsSchema })
    .meta({ id: 'UpdateGameRequest' });

const feePercentSchema = z
    .int()
    .refine((percent) => [0, 50, 100].includes(percent), 'Choose 0, 50 or 100 percent.')
    .meta({ enum: [0, 50, 100] })
    .optional();

export const cancelGameSchema = z.object({ fee_percent: feePercentSchema }).meta({ id: 'CancelGameRequest' });

export const cancelGamesSchema = z
    .object({
        org_id: idSchema,
        game_ids: z.array(idSchema).max(MAX_CANCELED_GAME_COUNT).optional(),
        date: dateSchema.optional().meta({ description: 'Selects the scheduled games of this day, in place of game_ids' }),
        venue_name: venueNameSchema.optional().meta({ description: 'Narrows date to one venue' }),
        excluded_game_ids: z.array(idSchema).max(MAX_CANCELED_GAME_COUNT).optional(),
        fee_percent: feePercentSchema,
        dry_run: z.boolean().optional().meta({ description: 'Returns the counts and cancels nothing' }),
    })
    .refine((body) => Boolean(body.game_ids) !== Boolean(body.date), { path: ['date'], message: 'Choose either games or a day.' })
    .meta({ id: 'CancelGamesRequest' });

export const cancelGamesResultSchema = z
    .object({ game_count: z.int(), official_count: z.int(), fee_total_cents: z.int() })
    .meta({ id: 'CancelGamesResult' });

export const gameFilterSchema = organizationQuerySchema.extend({
    start_date: dateSchema.optional(),
    end_date: dateSchema.optional(),
    search: createTextSchema(120).optional(),
    league_event: leagueEventSchema.optional(),
    venue_name: venueNameSchema.optional(),
    status: gameStatusSchema.optional(),
    has_open_slots: booleanTextSchema.optional(),
    needs_completion: booleanTextSchema.optional(),
});

export const gameListQuerySchema = gameFilterSchema.extend(pageQueryShape);

const gameDaySchema = z
    .object({
        date: z.iso.date(),
        game_count: z.int().meta({ description: 'Includes the canceled games' }),
        canceled_count: z.int(),
        open_slot_count: z.int(),
    })
    .meta({ id: 'GameDay' });

export const gameDaysSchema = z.object({ days: z.array(gameDaySchema) }).meta({ id: 'GameDays' });

export const gameSuggestionsSchema = z
    .object({
        venues: z.array(z.object({ name: z.string(), address: z.string() }).meta({ id: 'VenueSuggestion' })),
        leagues: z.array(z.string()),
    })
    .meta({ id: 'GameSuggestions' });

export const venueAddressChangeSchema = z
    .object({
        org_id: idSchema,
        venue_name: venueNameSchema.min(1, 'Enter a venue.'),
        venue_address: venueAddressSchema.min(1, 'Enter an address.'),
    })
    .meta({ id: 'VenueAddressChange' });

export const gameCountSchema = z.object({ game_count: z.int() }).meta({ id: 'GameCount' });

export const overlapQuerySchema = organizationQuerySchema.extend({
    game_id: idSchema.optional().meta({ description: 'The game being edited' }),
    starts_at: instantInputSchema,
    duration_min: durationTextSchema,
    user_ids: crewUserIdsSchema.meta({
        description: 'Comma-separated, one per filled slot. Leave out a slot that stays declined.',
    }),
});

const overlapSchema = z
    .object({
        user_id: z.guid(),
        message: z.string(),
        other_game: z
            .object({ id: z.guid(), league_event: z.string(), starts_at: instantSchema, ends_at: instantSchema })
            .nullable()
            .meta({ description: 'Null for another organization’s game, and for a second slot of the same game' }),
    })
    .meta({ id: 'Overlap' });

export const overlapsSchema = z.object({ overlaps: z.array(overlapSchema) }).meta({ id: 'Overlaps' });

export type Game = z.infer<typeof gameSchema>;
export type GameDetail = z.infer<typeof gameDetailSchema>;
export type GameSummary = z.infer<typeof gameSummarySchema>;
export type SlotInput = z.infer<typeof slotInputSchema>;
export type CreateGameRequest = z.infer<typeof createGameSchema>;
export type UpdateGameRequest = z.infer<typeof updateGameSchema>;
export type CancelGamesRequest = z.infer<typeof cancelGamesSchema>;
export type CancelGamesResult = z.infer<typeof cancelGamesResultSchema>;
export type GameFilter = z.infer<typeof gameFilterSchema>;
export type GameListQuery = z.infer<typeof gameListQuerySchema>;
export type GameDay = z.infer<typeof gameDaySchema>;
export type GameSuggestions = z.infer<typeof gameSuggestionsSchema>;
export type VenueAddressChange = z.infer<typeof venueAddressChangeSchema>;
export type OverlapQuery = z.infer<typeof overlapQuerySchema>;
export type Overlap = z.infer<typeof overlapSchema>;
