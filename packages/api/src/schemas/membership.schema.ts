import { z } from 'zod';
import {
    createPageSchema,
    createTextSchema,
    emailSchema,
    idSchema,
    instantSchema,
    organizationQuerySchema,
    pageQueryShape,
} from './common.schema.js';
import { optionalNameSchema } from './user.schema.js';

const MAX_QUALIFICATION_COUNT = 200;
const MAX_SELECTED_MEMBERSHIP_COUNT = 1000;
const MAX_GAMES_PER_DAY = 20;

const memberRoleSchema = z.enum(['official', 'assigner']).meta({ id: 'MemberRole' });

const membershipStatusSchema = z.enum(['invited', 'active', 'declined', 'revoked']).meta({ id: 'MembershipStatus' });

export const membershipSchema = z
    .object({
        id: idSchema,
        org_id: idSchema,
        user_id: idSchema.nullable().describe('Null until the invite is first accepted'),
        role: memberRoleSchema,
        status: membershipStatusSchema,
        display_name: z.string().nullable().describe('The name on the account; before the first acceptance, on the invite'),
        invited_email: z.string().nullable().describe('Null once the account is deleted'),
        invited_name: z.string().nullable(),
        invited_at: instantSchema,
        qualified_role_ids: z.array(idSchema).describe('Empty means every role'),
        qualified_leagues: z.array(z.string()).describe('Empty means every league'),
        qualified_venues: z.array(z.string()).describe('Empty means every venue'),
        max_games_per_day: z.int(),
        created_at: instantSchema,
    })
    .meta({ id: 'Membership' });

const membershipTotalsSchema = z
    .object({
        official_count: z.int(),
        assigner_count: z.int(),
        invited_count: z.int(),
        declined_count: z.int(),
        revoked_count: z.int(),
    })
    .meta({ id: 'MembershipTotals', description: 'Unfiltered. official_count and assigner_count are of active members.' });

export const membershipPageSchema = createPageSchema(membershipSchema)
    .extend({ totals: membershipTotalsSchema })
    .meta({ id: 'MembershipPage' });

export const membershipListSchema = z.object({ items: z.array(membershipSchema) }).meta({ id: 'MembershipList' });

const memberGameSchema = z
    .object({
        game_id: idSchema,
        assignment_id: idSchema,
        starts_at: instantSchema,
        duration_min: z.int(),
        venue_name: z.string(),
        playing_field_name: z.string().nullable(),
        league_event: z.string(),
        role_name: z.string(),
        status: z.enum(['pending', 'accepted']),
    })
    .meta({ id: 'MemberGame' });

export const membershipDetailSchema = membershipSchema
    .extend({ upcoming_games: z.array(memberGameSchema), upcoming_game_count: z.int(), owed_cents: z.int() })
    .meta({ id: 'MembershipDetail' });

export const membershipQuerySchema = organizationQuerySchema.extend({
    search: createTextSchema(254).optional(),
    role: memberRoleSchema.optional(),
    status: membershipStatusSchema.optional(),
    ...pageQueryShape,
});

export const inviteMemberSchema = z
    .object({ org_id: idSchema, email: emailSchema, role: memberRoleSchema, name: optionalNameSchema.optional() })
    .meta({ id: 'InviteMemberRequest' });

function createSetSchema(itemSchema: z.ZodType<string, string>): z.ZodArray<z.ZodType<string, string>> {
    return z
        .array(itemSchema)
        .max(MAX_QUALIFICATION_COUNT)
        .overwrite((items) => [...new Set(items)]);
}

const qualificationShape = {
    qualified_role_ids: createSetSchema(idSchema).optional(),
    qualified_leagues: createSetSchema(createTextSchema(200).min(1)).optional(),
    qualified_venues: createSetSchema(createTextSchema(200).min(1)).optional(),
    max_games_per_day: z.int().min(1).max(MAX_GAMES_PER_DAY).optional(),
};

export const updateMembershipSchema = z.object(qualificationShape).meta({ id: 'UpdateMembershipRequest' });

export const updateMembershipsSchema = z
    .object({
        org_id: idSchema,
        membership_ids: z.array(idSchema).min(1).max(MAX_SELECTED_MEMBERSHIP_COUNT),
        ...qualificationShape,
    })
    .meta({ id: 'UpdateMembershipsRequest' });

export type Membership = z.output<typeof membershipSchema>;
export type MembershipTotals = z.output<typeof membershipTotalsSchema>;
export type MembershipPage = z.output<typeof membershipPageSchema>;
export type MembershipDetail = z.output<typeof membershipDetailSchema>;
export type MembershipQuery = z.output<typeof membershipQuerySchema>;
export type Qualifications = z.output<typeof updateMembershipSchema>;
