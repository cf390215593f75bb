import { z } from 'zod';
import { isUniqueBy } from '../utils/collections.js';
import { addDays } from '../utils/time.js';
import { gameLabelSchema } from './availability.schema.js';
import { conflictCodeSchema } from './candidate.schema.js';
import { dateSchema, idSchema, organizationQuerySchema, versionSchema } from './common.schema.js';
import { createCrossFieldIssue } from './crossField.js';

export const MAX_PROPOSAL_DAY_COUNT = 31;
export const MAX_PROPOSAL_SLOT_COUNT = 5000;

export const proposalRequestSchema = organizationQuerySchema
    .extend({ start_date: dateSchema, end_date: dateSchema })
    .refine((range) => range.end_date >= range.start_date, createCrossFieldIssue('end_date', 'The end can’t be before the start.'))
    .refine(
        (range) => range.end_date < addDays(range.start_date, MAX_PROPOSAL_DAY_COUNT),
        createCrossFieldIssue('end_date', `Choose at most ${MAX_PROPOSAL_DAY_COUNT} days.`)
    )
    .meta({ id: 'AssignmentProposalRequest' });

export type ProposalRequest = z.output<typeof proposalRequestSchema>;

const slotShape = {
    assignment_id: idSchema,
    game_id: idSchema,
    game_version: z.int(),
    slot_index: z.int(),
    officiating_role_id: idSchema,
    role_name: z.string(),
};

const proposedSlotSchema = z.object({ ...slotShape, user_id: idSchema, display_name: z.string() }).meta({ id: 'ProposedSlot' });

const unfilledReasonSchema = z.enum(['no_officials', 'none_qualified', 'none_available']).meta({ id: 'UnfilledReason' });

const conflictCountSchema = z.object({ code: conflictCodeSchema, official_count: z.int() }).meta({ id: 'ConflictCount' });

const unfilledSlotSchema = z
    .object({
        ...slotShape,
        reason: unfilledReasonSchema,
        conflict_counts: z.array(conflictCountSchema).meta({ description: 'What rules out the qualified officials, most first.' }),
    })
    .meta({ id: 'UnfilledSlot' });

export type UnfilledSlot = z.output<typeof unfilledSlotSchema>;

const officialLoadSchema = z
    .object({
        user_id: idSchema,
        display_name: z.string(),
        assigned_count: z.int().meta({ description: 'Games that the official already has in the date range.' }),
        proposed_count: z.int(),
    })
    .meta({ id: 'OfficialLoad' });

export type OfficialLoad = z.output<typeof officialLoadSchema>;

export const proposalSchema = z
    .object({
        proposals: z.array(proposedSlotSchema),
        unfilled: z.array(unfilledSlotSchema),
        games: z.array(gameLabelSchema),
        loads: z.array(officialLoadSchema),
    })
    .meta({ id: 'AssignmentProposal' });

export type Proposal = z.output<typeof proposalSchema>;

const proposalRowSchema = z
    .object({
        assignment_id: idSchema,
        user_id: idSchema,
        game_version: versionSchema.optional().meta({ description: 'As proposed. A mismatch is game_changed.' }),
        override_warnings: z.boolean().optional().meta({ description: 'For a row changed by hand. An overlap is still refused.' }),
    })
    .meta({ id: 'ProposalRow' });

export type ProposalRow = z.output<typeof proposalRowSchema>;

export const applyProposalSchema = organizationQuerySchema
    .extend({
        proposals: z
            .array(proposalRowSchema)
            .max(MAX_PROPOSAL_SLOT_COUNT)
            .refine((rows) => isUniqueBy(rows, (row) => row.assignment_id), 'List each slot once.'),
    })
    .meta({ id: 'ApplyProposalRequest' });

export const appliedProposalSchema = z.object({ assigned_count: z.int(), official_count: z.int() }).meta({ id: 'AppliedProposal' });

export type AppliedProposal = z.output<typeof appliedProposalSchema>;
