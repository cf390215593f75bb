import { IANAZone } from 'luxon';
import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema, nameSchema } from './common.schema.js';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
// Intl also accepts offsets and abbreviations such as IST, which other libraries interpret differently.
const ZONE_NAME_PATTERN = /^(UTC|GMT|[A-Z][A-Za-z]+(\/[A-Z][\w+-]*)+)$/;

const currencySchema = createTextSchema(3)
    .toUpperCase()
    .refine((code) => CURRENCY_CODES.has(code), 'Choose a currency such as USD.');

export const timezoneSchema = createTextSchema(64).refine(
    (name) => ZONE_NAME_PATTERN.test(name) && IANAZone.isValidZone(name),
    'Choose a time zone such as America/Chicago.'
);

export const organizationSchema = z
    .object({
        id: idSchema,
        name: z.string(),
        currency: z.string(),
        timezone: z.string(),
        reminders_enabled: z.boolean(),
        created_at: instantSchema,
    })
    .meta({ id: 'Organization' });

export const organizationDetailSchema = organizationSchema
    .extend({ is_currency_locked: z.boolean() })
    .meta({ id: 'OrganizationDetail' });

const editableShape = { name: nameSchema, currency: currencySchema, timezone: timezoneSchema };

export const createOrganizationSchema = z
    .object({ id: idSchema.optional(), ...editableShape })
    .meta({ id: 'CreateOrganizationRequest' });

export const updateOrganizationSchema = z
    .object({ ...editableShape, reminders_enabled: z.boolean() })
    .partial()
    .meta({ id: 'UpdateOrganizationRequest' });

export type OrganizationDetail = z.output<typeof organizationDetailSchema>;
export type CreateOrganizationInput = z.output<typeof createOrganizationSchema>;
export type UpdateOrganizationInput = z.output<typeof updateOrganizationSchema>;
