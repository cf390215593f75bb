import { z } from 'zod';
import {
    dateSchema,
    durationSchema,
    idSchema,
    instantSchema,
    MAX_SLOT_COUNT,
    MAX_YEAR,
    MIN_YEAR,
    nameSchema,
} from './common.schema.js';
import { TEXT_FIELDS } from './game.schema.js';
import {
    columnIndexSchema,
    importCountsSchema,
    importRowShape,
    parseJsonField,
    tableOptionsShape,
    uploadShape,
} from './import.schema.js';
import { importHeaderSchema } from './importError.schema.js';
import { timezoneSchema } from './organization.schema.js';

const MAX_TEMPLATE_COUNT = 500;

const dateOrderSchema = z.enum(['dmy', 'mdy']).meta({ id: 'DateOrder' });

const clockFormatSchema = z
    .enum(['as_written', 'daytime'])
    .meta({ id: 'ImportClockFormat', description: 'daytime: times without AM or PM are read as 7:00 to 18:59' });

const crewRoleIdsSchema = z.array(idSchema).max(MAX_SLOT_COUNT);

const gameColumnsSchema = z
    .object({
        game_number: columnIndexSchema,
        date: columnIndexSchema,
        start_time: columnIndexSchema,
        end_time: columnIndexSchema,
        duration: columnIndexSchema,
        venue_name: columnIndexSchema,
        playing_field_name: columnIndexSchema,
        venue_address: columnIndexSchema,
        league_event: columnIndexSchema,
        home_team: columnIndexSchema,
        away_team: columnIndexSchema,
        status: columnIndexSchema,
        event_type: columnIndexSchema,
        timezone: columnIndexSchema,
        notes: columnIndexSchema,
    })
    .partial()
    .meta({ id: 'GameImportColumns', description: 'The column index of each field. Null: not read. Omitted: found by header.' });

const importTemplateSchema = z
    .object({ name: nameSchema, duration_min: durationSchema, crew_role_ids: crewRoleIdsSchema })
    .meta({ id: 'GameImportTemplate' });

const gameImportOptionsSchema = z
    .object({
        ...tableOptionsShape,
        date_order: dateOrderSchema.optional(),
        year: z.int().min(MIN_YEAR).max(MAX_YEAR).optional().describe('The year of the first date that has none'),
        clock_format: clockFormatSchema.optional(),
        timezone: timezoneSchema.optional().describe('For rows that give no zone; by default the organization’s'),
        columns: gameColumnsSchema.optional(),
        default_duration_min: durationSchema.optional(),
        default_crew_role_ids: crewRoleIdsSchema.optional(),
        default_league_event: nameSchema.optional(),
        league_templates: z.array(importTemplateSchema).max(MAX_TEMPLATE_COUNT).optional().describe('Saved with the games'),
    })
    .meta({ id: 'GameImportOptions' });

export const gameImportBodySchema = z
    .object({ ...uploadShape, options: z.preprocess(parseJsonField, gameImportOptionsSchema).optional() })
    .meta({ id: 'GameImportRequest' });

const changedFieldSchema = z.enum(['status', 'starts_at', 'duration_min', ...TEXT_FIELDS]).meta({ id: 'GameImportChangedField' });

const gameChangeSchema = z
    .object({ field: changedFieldSchema, old_value: z.string().nullable(), new_value: z.string().nullable() })
    .meta({ id: 'GameImportChange', description: 'Values are text: ISO 8601 for starts_at, digits for duration_min' });

const importedGameSchema = z
    .object({
        game_number: z.string().nullable(),
        starts_at: instantSchema,
        duration_min: z.int(),
        league_event: z.string(),
        venue_name: z.string(),
        playing_field_name: z.string().nullable(),
        home_team: z.string().nullable(),
        away_team: z.string().nullable(),
    })
    .meta({ id: 'GameImportGame' });

const reopenedSlotSchema = z
    .object({ role_name: z.string(), display_name: z.string(), reason: z.string() })
    .meta({ id: 'GameImportReopenedSlot' });

const gameImportRowSchema = z
    .object({
        ...importRowShape,
        game: importedGameSchema.optional().describe('The game after the import; on the first 100 new and 3,000 changed games'),
        changes: z.array(gameChangeSchema).optional(),
        is_crew_asked_again: z.boolean().optional(),
        reopened_slots: z.array(reopenedSlotSchema).optional().describe('Slots whose official cannot follow the change'),
    })
    .meta({ id: 'GameImportRow' });

const gameImportReadingSchema = z
    .object({
        sheet_name: z.string().nullable(),
        header_row_number: z.int(),
        headers: z.array(importHeaderSchema),
        columns: gameColumnsSchema,
        date_order: z.union([dateOrderSchema, z.null()]).describe('Null if no date depends on it'),
        year: z.int().nullable().describe('Null if every date has its own'),
        clock_format: clockFormatSchema,
        timezone: z.string().describe('The zone of rows that give none'),
        file_timezones: z.array(z.string()).describe('The zones that rows give'),
        first_starts_at: instantSchema.nullable(),
        last_starts_at: instantSchema.nullable(),
    })
    .meta({ id: 'GameImportReading' });

const gameImportDefaultsSchema = z
    .object({
        duration_min: z.int(),
        league_event: z.string(),
        crew: z.array(z.object({ officiating_role_id: idSchema, role_name: z.string() })),
    })
    .meta({ id: 'GameImportDefaults' });

const importedLeagueSchema = z.object({ name: z.string(), game_count: z.int() }).meta({ id: 'GameImportLeague' });

export const gameImportResultSchema = z
    .object({
        counts: importCountsSchema,
        rows: z.array(gameImportRowSchema).describe('One entry per data row, in file order'),
        reopened_slot_count: z.int(),
        reading: gameImportReadingSchema,
        defaults: gameImportDefaultsSchema,
        leagues_without_template: z.array(importedLeagueSchema).describe('Leagues of new games that had no saved template'),
    })
    .meta({ id: 'GameImportResult' });

export const gameExportQuerySchema = z.object({
    org_id: idSchema,
    start_date: dateSchema.optional(),
    end_date: dateSchema.optional(),
});

export type DateOrder = z.output<typeof dateOrderSchema>;
export type ClockFormat = z.output<typeof clockFormatSchema>;
export type GameField = keyof z.output<typeof gameColumnsSchema>;
export type GameChange = z.output<typeof gameChangeSchema>;
export type GameImportOptions = z.output<typeof gameImportOptionsSchema>;
export type GameImportBody = z.output<typeof gameImportBodySchema>;
export type GameImportRow = z.output<typeof gameImportRowSchema>;
export type GameImportReading = z.output<typeof gameImportReadingSchema>;
export type GameImportResult = z.output<typeof gameImportResultSchema>;
export type GameExportQuery = z.output<typeof gameExportQuerySchema>;
