import { z } from 'zod';
import {
    amountSchema,
    createPageSchema,
    idSchema,
    instantSchema,
    nameSchema,
    organizationQuerySchema,
    pageQueryShape,
} from './common.schema.js';

export const officiatingRoleSchema = z
    .object({
        id: idSchema,
        org_id: idSchema,
        name: z.string(),
        base_rate_cents: z.int(),
        retired_at: instantSchema.nullable(),
    })
    .meta({ id: 'OfficiatingRole' });

export const officiatingRolePageSchema = createPageSchema(officiatingRoleSchema).meta({ id: 'OfficiatingRolePage' });

export const officiatingRoleQuerySchema = organizationQuerySchema.extend(pageQueryShape);

const editableShape = { name: nameSchema, base_rate_cents: amountSchema };

export const createOfficiatingRoleSchema = z
    .object({ id: idSchema.optional(), org_id: idSchema, ...editableShape })
    .meta({ id: 'CreateOfficiatingRoleRequest' });

export const updateOfficiatingRoleSchema = z.object(editableShape).meta({ id: 'UpdateOfficiatingRoleRequest' });

export type OfficiatingRole = z.output<typeof officiatingRoleSchema>;
export type OfficiatingRoleQuery = z.output<typeof officiatingRoleQuerySchema>;
export type CreateOfficiatingRoleInput = z.output<typeof createOfficiatingRoleSchema>;
export type UpdateOfficiatingRoleInput = z.output<typeof updateOfficiatingRoleSchema>;
