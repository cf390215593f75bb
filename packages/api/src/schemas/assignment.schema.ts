import { z } from 'zod';
import { amountSchema, createTextSchema, errorSchema, idSchema, instantInputSchema, instantSchema } from './common.schema.js';

const MAX_DECLINE_REASON_LENGTH = 200;
const MAX_BULK_ACCEPT_COUNT = 2000;

export const assignmentStatusSchema = z
    .enum(['unfilled', 'pending', 'accepted', 'declined', 'removed'])
    .meta({ id: 'AssignmentStatus' });

const removalReasonSchema = z
    .enum(['reassigned', 'cleared', 'slot_deleted', 'game_canceled', 'member_revoked', 'overlap'])
    .meta({ id: 'RemovalReason' });

const payStatusSchema = z
    .enum(['none', 'expected', 'fee_expected', 'paid'])
    .meta({ id: 'PayStatus', description: 'expected: base pay awaits a stub. fee_expected: a cancellation fee does.' });

/** What every member of a crew may know of a slot. */
export const crewShape = {
    id: z.guid(),
    game_id: z.guid(),
    slot_index: z.int(),
    officiating_role_id: z.guid(),
    role_name: z.string(),
    user_id: z.guid().nullable(),
    display_name: z.string().nullable().meta({ description: 'Null while nobody is assigned' }),
    status: assignmentStatusSchema,
    status_before_removal: z.union([assignmentStatusSchema, z.null()]),
};

/** A row as its official and the organization's assigners see it. */
export const assignmentSchema = z
    .object({
        ...crewShape,
        org_id: z.guid(),
        is_current: z.boolean().meta({ description: 'False for a row that is sent only for its cancellation fee' }),
        removal_reason: z.union([removalReasonSchema, z.null()]),
        decline_reason: z.string().nullable(),
        responded_at: instantSchema.nullable(),
        worked: z.boolean(),
        rate_cents_snapshot: z.int().nullable(),
        rate_cents: z.int().meta({ description: 'The snapshot, or else the rate that accepting would fix' }),
        cancellation_fee_cents: z.int(),
        canceled_starts_at: instantSchema.nullable().meta({ description: 'The game’s start when it was canceled' }),
        paid_stub_id: z.guid().nullable(),
        pay_status: payStatusSchema,
        can_answer: z.boolean().meta({ description: 'Pending, and still open to Accept and Decline' }),
        decline_deadline: instantSchema.nullable().meta({ description: 'An accepted row can be declined before this instant' }),
    })
    .meta({ id: 'Assignment' });

const displayedValuesShape = {
    starts_at: instantInputSchema.optional(),
    rate_cents: amountSchema.optional(),
    venue_name: createTextSchema(200).optional(),
};

export const acceptAssignmentSchema = z.object(displayedValuesShape).meta({ id: 'AcceptAssignmentRequest' });

export const acceptAssignmentsSchema = z
    .object({
        assignments: z
            .array(z.object({ id: idSchema, ...displayedValuesShape }))
            .min(1)
            .max(MAX_BULK_ACCEPT_COUNT),
    })
    .meta({ id: 'AcceptAssignmentsRequest' });

export const acceptAssignmentsResultSchema = z
    .object({
        accepted_ids: z.array(z.guid()),
        refused: z.array(z.object({ id: z.guid(), ...errorSchema.shape }).meta({ id: 'RefusedAssignment' })),
    })
    .meta({ id: 'AcceptAssignmentsResult' });

export const declineAssignmentSchema = z
    .object({ reason: createTextSchema(MAX_DECLINE_REASON_LENGTH).nullish() })
    .meta({ id: 'DeclineAssignmentRequest' });

export const assignSlotSchema = z
    .object({
        user_id: idSchema.nullable().meta({ description: 'Null clears the slot' }),
        ask_again: z.boolean().optional().meta({ description: 'Offers a declined slot to the same official again' }),
    })
    .meta({ id: 'AssignSlotRequest' });

export type Assignment = z.infer<typeof assignmentSchema>;
export type PayStatus = z.infer<typeof payStatusSchema>;
export type DisplayedValues = z.infer<typeof acceptAssignmentSchema>;
export type AcceptAssignmentsRequest = z.infer<typeof acceptAssignmentsSchema>;
export type AcceptAssignmentsResult = z.infer<typeof acceptAssignmentsResultSchema>;
export type AssignSlotRequest = z.infer<typeof assignSlotSchema>;
