import { z } from 'zod';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../errors.js';
import { importErrorDetailsShape } from './importError.schema.js';

const MAX_AMOUNT_CENTS = 100_000_000;
export const MAX_SLOT_COUNT = 20;
const MAX_PAGE_SIZE = 200;
const DEFAULT_PAGE_SIZE = 50;
export const MIN_YEAR = 2000;
export const MAX_YEAR = 2099;
const YEAR_RANGE_MESSAGE = `Use a year from ${MIN_YEAR} to ${MAX_YEAR}.`;

// PostgreSQL cannot store NUL, and its JSON types reject unpaired surrogates.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

function isSupportedYear(isoValue: string): boolean {
    const year = Number(isoValue.slice(0, 4));
    return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Trimmed text, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
    return z
        .string()
        .trim()
        .max(maxLength, `Use at most ${maxLength} characters.`)
        .refine((value) => !UNSTORABLE_CHARACTER.test(value), 'Remove the unreadable characters.');
}

export const nameSchema = createTextSchema(120).min(1, 'Enter a name.');

export const idSchema = z.guid().toLowerCase();

export const emailSchema = z
    .string()
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email('Enter an e-mail address such as name@example.com.'));

export const amountSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);

export const durationSchema = z.int().min(15).max(600);

/** The version of a game or stub that the caller loaded. The maximum is that of a PostgreSQL integer. */
export const versionSchema = z
    .int()
    .min(0)
    .max(2 ** 31 - 1);

/** A calendar date, YYYY-MM-DD, in the organization's time zone. */
export const dateSchema = z.iso.date().refine(isSupportedYear, YEAR_RANGE_MESSAGE);

/** An instant in a request: ISO 8601 text, parsed to a Date. */
export const instantInputSchema = z.iso
    .datetime({ offset: true, abort: true })
    .refine(isSupportedYear, YEAR_RANGE_MESSAGE)
    .transform((value) => new Date(value));

/** An instant in a response: a Date, serialized as ISO 8601 in UTC. */
export const instantSchema = z.date();

export const idParamsSchema = z.object({ id: idSchema });

export const organizationQuerySchema = z.object({ org_id: idSchema });

/** The text `true` or `false` in a query string or a multipart field. */
export const booleanTextSchema = z.enum(['true', 'false']).transform((value) => value === 'true');

export const durationTextSchema = z.coerce.number().pipe(durationSchema).meta({ type: 'integer' });

/** The comma-separated user ids of one crew, in a query string. */
export const crewUserIdsSchema = z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(idSchema).max(MAX_SLOT_COUNT));

export const pageQueryShape = {
    cursor: z.string().max(2000).optional(),
    limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE).meta({ type: 'integer' }),
};

/** The cursor of a list that is sorted by an instant and then by id. */
export const instantSortKeySchema = z.tuple([instantInputSchema, idSchema]);

type PageSchema<Item extends z.ZodType> = z.ZodObject<{ items: z.ZodArray<Item>; next_cursor: z.ZodNullable<z.ZodString> }>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item): PageSchema<Item> {
    return z.object({ items: z.array(itemSchema), next_cursor: z.string().nullable() });
}

export const errorSchema = z
    .object({
        // Object.keys() is typed as string[] whatever the object's keys are.
        code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
        message: z.string(),
        details: z
            .looseObject({
                fields: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
                assignment_ids: z.array(z.guid()).optional().describe('The slots of a proposal that can no longer be applied'),
                attempts_left: z.int().optional().describe('With code_invalid'),
                org_id: z.guid().optional().describe('With last_assigner'),
                starts_at: instantSchema.optional().describe('With game_changed from an accept: the current value'),
                venue_name: z.string().optional().describe('With game_changed from an accept: the current value'),
                rate_cents: z.int().optional().describe('With game_changed from an accept: the current value'),
                ...importErrorDetailsShape,
            })
            .optional(),
    })
    .meta({ id: 'ErrorBody' });
