import { z } from 'zod';
import { assignmentSchema, crewShape } from './assignment.schema.js';
import { gameSchema } from './game.schema.js';
import { membershipSchema } from './membership.schema.js';
import { officiatingRoleSchema } from './officiatingRole.schema.js';
import { organizationSchema } from './organization.schema.js';
import { payLineSchema, payStubSchema } from './stub.schema.js';
import { userSchema } from './user.schema.js';

export const syncOrganizationSchema = z
    .object({
        ...organizationSchema.shape,
        assigner_emails: z.array(z.string()).meta({ description: 'Empty while the user is only invited' }),
    })
    .meta({ id: 'SyncOrganization' });

export const syncRoleSchema = z
    .object({
        ...officiatingRoleSchema.shape,
        base_rate_cents: z.int().nullable().meta({ description: 'Null unless the user is an assigner of the organization' }),
    })
    .meta({ id: 'SyncRole' });

export const ownAssignmentSchema = z.object({ is_own: z.literal(true), ...assignmentSchema.shape }).meta({ id: 'OwnAssignment' });

// Unnamed, because a union of named schemas gets an OpenAPI discriminator, which cannot be a boolean.
export const crewAssignmentSchema = z.object({ is_own: z.literal(false), ...crewShape });

export const syncSchema = z
    .object({
        user: userSchema,
        organizations: z.array(syncOrganizationSchema),
        memberships: z.array(membershipSchema).meta({ description: 'The active memberships and the open invites' }),
        officiating_roles: z.array(syncRoleSchema),
        games: z.array(gameSchema).meta({ description: 'By start' }),
        assignments: z.array(z.discriminatedUnion('is_own', [ownAssignmentSchema, crewAssignmentSchema])),
        stubs: z.array(payStubSchema).meta({ description: 'Issued this year or last, newest first' }),
        lines: z.array(payLineSchema),
        has_older_stubs: z.boolean(),
    })
    .meta({ id: 'Sync' });

export type Sync = z.infer<typeof syncSchema>;
