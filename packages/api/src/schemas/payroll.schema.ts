import { z } from 'zod';
import {
    createPageSchema,
    dateSchema,
    errorSchema,
    idSchema,
    instantSchema,
    MAX_YEAR,
    MIN_YEAR,
    organizationQuerySchema,
    pageQueryShape,
    versionSchema,
} from './common.schema.js';
import { isOrderedPeriod, payStubSchema, periodOrderIssue, searchSchema } from './stub.schema.js';

const MAX_PAY_RUN_STUB_COUNT = 10_000;

export const payrollQuerySchema = organizationQuerySchema.extend({ period_end: dateSchema.optional() });

export const payrollSummarySchema = z
    .object({
        currency: z.string(),
        period_start: z.iso.date().meta({ description: 'The date of the earliest unpaid game, or period_end without one' }),
        period_end: z.iso.date(),
        owed_cents: z.int().meta({ description: 'Unpaid base pay and cancellation fees' }),
        official_count: z.int(),
        game_count: z.int(),
        draft_count: z.int(),
        unconfirmed_count: z.int(),
        needs_completion_count: z.int(),
    })
    .meta({ id: 'PayrollSummary' });

export const payrollRowsQuerySchema = payrollQuerySchema.extend({ search: searchSchema, ...pageQueryShape });

const payrollRowSchema = z
    .object({
        user_id: z.guid(),
        official_name: z.string(),
        is_active: z.boolean(),
        game_count: z.int(),
        owed_cents: z.int(),
        cancellation_fee_cents: z.int().meta({ description: 'The part of owed_cents that is cancellation fees' }),
        draft_id: z.guid().nullable(),
        draft_net_cents: z.int().nullable(),
    })
    .meta({ id: 'PayrollRow' });

export const payrollRowPageSchema = createPageSchema(payrollRowSchema).meta({ id: 'PayrollRowPage' });

export const unconfirmedQuerySchema = organizationQuerySchema.extend(pageQueryShape);

const unconfirmedAssignmentSchema = z
    .object({
        assignment_id: z.guid(),
        game_id: z.guid(),
        user_id: z.guid(),
        official_name: z.string(),
        starts_at: instantSchema,
        league_event: z.string(),
        role_name: z.string(),
        rate_cents: z.int().meta({ description: 'The rate that confirming would fix' }),
    })
    .meta({ id: 'UnconfirmedAssignment' });

export const unconfirmedPageSchema = createPageSchema(unconfirmedAssignmentSchema).meta({ id: 'UnconfirmedAssignmentPage' });

export const draftPayRunSchema = z
    .object({ org_id: idSchema, period_start: dateSchema.optional(), period_end: dateSchema.optional() })
    .refine(isOrderedPeriod, periodOrderIssue)
    .meta({ id: 'DraftPayRunRequest' });

const problemSchema = z.object({ code: errorSchema.shape.code, message: z.string() }).meta({ id: 'StubProblem' });

const payRunDraftSchema = z
    .object({ ...payStubSchema.shape, fees_cents: z.int(), problem: z.union([problemSchema, z.null()]) })
    .meta({ id: 'PayRunDraft' });

export const payRunSchema = z
    .object({
        currency: z.string(),
        period_end: z.iso.date(),
        ready_count: z.int(),
        ready_net_cents: z.int(),
        drafts: z.array(payRunDraftSchema),
    })
    .meta({ id: 'PayRun' });

export const issuePayRunSchema = z
    .object({
        org_id: idSchema,
        stubs: z.array(z.object({ id: idSchema, version: versionSchema })).max(MAX_PAY_RUN_STUB_COUNT),
    })
    .meta({ id: 'IssuePayRunRequest' });

const rejectedStubSchema = z
    .object({ stub_id: z.guid(), official_name: z.string().nullable(), problem: problemSchema })
    .meta({ id: 'RejectedStub' });

export const payRunResultSchema = z
    .object({ issued_net_cents: z.int(), issued: z.array(payStubSchema), rejected: z.array(rejectedStubSchema) })
    .meta({ id: 'PayRunResult' });

export const stubExportQuerySchema = organizationQuerySchema
    .extend({ start_date: dateSchema, end_date: dateSchema })
    .refine((query) => query.start_date <= query.end_date, { ...periodOrderIssue, path: ['end_date'] });

export const totalsExportQuerySchema = organizationQuerySchema.extend({
    year: z.coerce.number().int().min(MIN_YEAR).max(MAX_YEAR).meta({ type: 'integer' }),
});

export type PayrollSummary = z.infer<typeof payrollSummarySchema>;
export type PayrollRowsQuery = z.infer<typeof payrollRowsQuerySchema>;
export type PayrollRow = z.infer<typeof payrollRowSchema>;
export type UnconfirmedQuery = z.infer<typeof unconfirmedQuerySchema>;
export type UnconfirmedAssignment = z.infer<typeof unconfirmedAssignmentSchema>;
export type DraftPayRunRequest = z.infer<typeof draftPayRunSchema>;
export type PayRun = z.infer<typeof payRunSchema>;
export type PayRunResult = z.infer<typeof payRunResultSchema>;
