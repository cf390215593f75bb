import { z } from 'zod';
import { DAY_MS, getLocalDate } from '../utils/time.js';
import { createPageSchema, dateSchema, idSchema, instantInputSchema, instantSchema, pageQueryShape } from './common.schema.js';
import { createCrossFieldIssue } from './crossField.js';
import { timezoneSchema } from './organization.schema.js';

const MAX_BLOCK_DAY_COUNT = 366;
const MAX_WEEKLY_BLOCK_DAY_COUNT = 7;
const MAX_OCCURRENCE_RANGE_DAY_COUNT = 100;

interface InstantRange {
    starts_at: Date;
    ends_at: Date;
}

function getDayCount(range: InstantRange): number {
    return (range.ends_at.getTime() - range.starts_at.getTime()) / DAY_MS;
}

const END_AFTER_START_ISSUE = createCrossFieldIssue('ends_at', 'The end must be after the start.');

const weeklyRepeatInputSchema = z
    .object({
        timezone: timezoneSchema,
        last_date: dateSchema.nullish(),
    })
    .meta({ id: 'WeeklyRepeatInput', description: 'Repeats the block every week at the same wall-clock time in `timezone`.' });

export const createBlockSchema = z
    .object({
        id: idSchema.optional(),
        starts_at: instantInputSchema,
        ends_at: instantInputSchema,
        weekly: z.union([weeklyRepeatInputSchema, z.null()]).optional(),
    })
    .refine((block) => getDayCount(block) > 0, END_AFTER_START_ISSUE)
    .refine((block) => getDayCount(block) <= MAX_BLOCK_DAY_COUNT, createCrossFieldIssue('ends_at', 'Block at most a year at once.'))
    .refine(
        (block) => !block.weekly || getDayCount(block) <= MAX_WEEKLY_BLOCK_DAY_COUNT,
        createCrossFieldIssue('ends_at', 'A weekly time can last at most a week.')
    )
    .refine(
        ({ starts_at, weekly }) => !weekly?.last_date || weekly.last_date >= getLocalDate(starts_at, weekly.timezone),
        createCrossFieldIssue('weekly.last_date', 'The last date can’t be before the first.')
    )
    .meta({ id: 'CreateAvailabilityBlockRequest' });

export type CreateBlockInput = z.output<typeof createBlockSchema>;

/** What the app needs to name a game and give its time. */
export const gameLabelSchema = z
    .object({
        id: idSchema,
        starts_at: instantSchema,
        ends_at: instantSchema,
        league_event: z.string(),
        home_team: z.string().nullable(),
        away_team: z.string().nullable(),
        venue_name: z.string(),
        playing_field_name: z.string().nullable(),
    })
    .meta({ id: 'GameLabel' });

export type GameLabel = z.output<typeof gameLabelSchema>;

const coveredGameSchema = z
    .object({ ...gameLabelSchema.shape, assignment_id: idSchema, org_id: idSchema, timezone: z.string() })
    .meta({ id: 'CoveredGame' });

export type CoveredGame = z.output<typeof coveredGameSchema>;

const weeklyRepeatSchema = z.object({ timezone: z.string(), last_date: z.iso.date().nullable() }).meta({ id: 'WeeklyRepeat' });

export const availabilityBlockSchema = z
    .object({
        id: idSchema,
        starts_at: instantSchema,
        ends_at: instantSchema,
        weekly: z.union([weeklyRepeatSchema, z.null()]),
        covered_games: z
            .array(coveredGameSchema)
            .meta({ description: 'Upcoming accepted games in the block. They stay accepted.' }),
    })
    .meta({ id: 'AvailabilityBlock' });

export type AvailabilityBlock = z.output<typeof availabilityBlockSchema>;

export const blockPageQuerySchema = z.object(pageQueryShape);

export const blockPageSchema = createPageSchema(availabilityBlockSchema).meta({ id: 'AvailabilityBlockPage' });

export const occurrenceQuerySchema = z
    .object({ starts_at: instantInputSchema, ends_at: instantInputSchema })
    .refine((range) => getDayCount(range) > 0, END_AFTER_START_ISSUE)
    .refine(
        (range) => getDayCount(range) <= MAX_OCCURRENCE_RANGE_DAY_COUNT,
        createCrossFieldIssue('ends_at', `Choose at most ${MAX_OCCURRENCE_RANGE_DAY_COUNT} days.`)
    );

export const clearRangeSchema = occurrenceQuerySchema.meta({ id: 'ClearBlockedRangeRequest' });

const blockOccurrenceSchema = z
    .object({ block_id: idSchema, starts_at: instantSchema, ends_at: instantSchema, is_weekly: z.boolean() })
    .meta({ id: 'BlockOccurrence' });

export type BlockOccurrence = z.output<typeof blockOccurrenceSchema>;

export const occurrenceListSchema = z.object({ items: z.array(blockOccurrenceSchema) }).meta({ id: 'BlockOccurrenceList' });
