import { z } from 'zod';
import {
    amountSchema,
    createPageSchema,
    createTextSchema,
    dateSchema,
    idSchema,
    instantInputSchema,
    instantSchema,
    organizationQuerySchema,
    pageQueryShape,
    versionSchema,
} from './common.schema.js';

export const MAX_LINE_COUNT = 1000;
const MAX_LABEL_LENGTH = 200;

export const PERIOD_ORDER_MESSAGE = 'The period can’t end before it starts.';

const payLineKindSchema = z.enum(['base', 'fee', 'deduction']).meta({ id: 'PayLineKind' });

const lineContentSchema = z
    .object({
        assignment_id: z.guid().nullable(),
        kind: payLineKindSchema,
        label: z.string(),
        amount_cents: z.int(),
        game_date: z.iso.date().nullable(),
        role_name: z.string().nullable(),
    })
    .meta({ id: 'PayLineContent' });

export const payLineSchema = z
    .object({ id: z.guid(), stub_id: z.guid(), line_index: z.int(), ...lineContentSchema.shape })
    .meta({ id: 'PayLine' });

export const payStubSchema = z
    .object({
        id: z.guid(),
        org_id: z.guid(),
        user_id: z.guid(),
        period_start: z.iso.date(),
        period_end: z.iso.date(),
        status: z.enum(['draft', 'issued']).meta({ id: 'PayStubStatus' }),
        version: z.int(),
        issued_at: instantSchema.nullable(),
        gross_cents: z.int(),
        deductions_cents: z.int(),
        net_cents: z.int(),
        game_count: z.int(),
        official_name: z.string(),
        organization_name: z.string(),
        currency: z.string(),
    })
    .meta({ id: 'PayStub' });

export const payStubDetailSchema = z
    .object({ ...payStubSchema.shape, lines: z.array(payLineSchema) })
    .meta({ id: 'PayStubDetail' });

export const payStubPageSchema = createPageSchema(payStubSchema).meta({ id: 'PayStubPage' });

const lineInputSchema = z
    .object({
        kind: payLineKindSchema,
        label: createTextSchema(MAX_LABEL_LENGTH).min(1, 'Enter a label.'),
        amount_cents: amountSchema.min(1, 'Enter an amount above zero.'),
        assignment_id: idSchema.nullish(),
    })
    .meta({ id: 'PayLineInput' });

const stubContentShape = {
    period_start: dateSchema,
    period_end: dateSchema,
    lines: z.array(lineInputSchema).max(MAX_LINE_COUNT, `A stub holds at most ${MAX_LINE_COUNT} lines.`),
};

export function isOrderedPeriod({ period_start, period_end }: { period_start?: string; period_end?: string }): boolean {
    return !period_start || !period_end || period_start <= period_end;
}

export const periodOrderIssue = { path: ['period_end'], message: PERIOD_ORDER_MESSAGE };

export const createStubSchema = z
    .object({ id: idSchema.optional(), org_id: idSchema, user_id: idSchema, ...stubContentShape })
    .refine(isOrderedPeriod, periodOrderIssue)
    .meta({ id: 'CreateStubRequest' });

export const updateStubSchema = z
    .object({ version: versionSchema, ...stubContentShape })
    .refine(isOrderedPeriod, periodOrderIssue)
    .meta({ id: 'UpdateStubRequest' });

export const issueStubSchema = z.object({ version: versionSchema.optional() }).meta({ id: 'IssueStubRequest' });

export const stubPreviewQuerySchema = organizationQuerySchema
    .extend({ user_id: idSchema, period_start: dateSchema.optional(), period_end: dateSchema.optional() })
    .refine(isOrderedPeriod, periodOrderIssue);

const unpaidSummarySchema = z
    .object({ game_count: z.int(), amount_cents: z.int(), earliest_date: z.iso.date().nullable() })
    .meta({ id: 'UnpaidSummary' });

export const stubPreviewSchema = z
    .object({
        user_id: z.guid(),
        official_name: z.string(),
        period_start: z.iso.date(),
        period_end: z.iso.date(),
        lines: z.array(lineContentSchema),
        unpaid_before_period: unpaidSummarySchema,
        draft: z.union([payStubDetailSchema, z.null()]),
    })
    .meta({ id: 'StubPreview' });

export const searchSchema = createTextSchema(120).optional();

export const stubListQuerySchema = organizationQuerySchema.extend({
    status: payStubSchema.shape.status.default('issued'),
    user_id: idSchema.optional(),
    search: searchSchema,
    ...pageQueryShape,
});

export const ownStubListQuerySchema = z.object({
    org_id: idSchema.optional(),
    issued_before: instantInputSchema.optional(),
    ...pageQueryShape,
});

export type LineContent = z.infer<typeof lineContentSchema>;
export type LineInput = z.infer<typeof lineInputSchema>;
export type PayLine = z.infer<typeof payLineSchema>;
export type PayStub = z.infer<typeof payStubSchema>;
export type PayStubDetail = z.infer<typeof payStubDetailSchema>;
export type CreateStubRequest = z.infer<typeof createStubSchema>;
export type UpdateStubRequest = z.infer<typeof updateStubSchema>;
export type StubPreviewQuery = z.infer<typeof stubPreviewQuerySchema>;
export type StubPreview = z.infer<typeof stubPreviewSchema>;
export type StubListQuery = z.infer<typeof stubListQuerySchema>;
export type OwnStubListQuery = z.infer<typeof ownStubListQuerySchema>;
