import type { LeagueTemplate, OfficiatingRole, UpdateLeagueTemplateRequest } from '../../state/api/endpoints.generated';

const DEFAULT_DURATION_MIN = 90;

interface TemplateRateValues {
    role: OfficiatingRole;
    /** False means that the role's base rate applies. */
    isEnabled: boolean;
    rate_cents: number;
}

export interface TemplateValues {
    name: string;
    duration_min: number;
    crew_role_ids: string[];
    /** One entry per role, in role order. */
    rates: TemplateRateValues[];
}

export type TemplateContent = Required<UpdateLeagueTemplateRequest>;

/** Without `template`, the crew is one slot of the first role. */
export function createTemplateValues(roles: OfficiatingRole[], template?: LeagueTemplate): TemplateValues {
    return {
        name: template?.name ?? '',
        duration_min: template?.duration_min ?? DEFAULT_DURATION_MIN,
        crew_role_ids: template?.crew_role_ids ?? roles.slice(0, 1).map((role) => role.id),
        rates: roles.map((role) => {
            const rate = template?.rates.find(({ officiating_role_id }) => officiating_role_id === role.id);
            return { role, isEnabled: rate !== undefined, rate_cents: rate?.rate_cents ?? role.base_rate_cents };
        }),
    };
}

/** Drops any role that is not in `activeRoles`, since another assigner may remove one while the form is open. */
export function toTemplateContent(values: TemplateValues, activeRoles: OfficiatingRole[]): TemplateContent {
    const activeRoleIds = new Set(activeRoles.map((role) => role.id));
    return {
        name: values.name.trim(),
        duration_min: values.duration_min,
        crew_role_ids: values.crew_role_ids.filter((roleId) => activeRoleIds.has(roleId)),
        rates: values.rates
            .filter(({ role, isEnabled }) => isEnabled && activeRoleIds.has(role.id))
            .map(({ role, rate_cents }) => ({ officiating_role_id: role.id, rate_cents })),
    };
}

function serializeContent({ name, duration_min, crew_role_ids, rates }: TemplateContent): string {
    return JSON.stringify([name, duration_min, crew_role_ids, rates.map((rate) => [rate.officiating_role_id, rate.rate_cents])]);
}

export function hasSameContent(first: TemplateContent, second: TemplateContent): boolean {
    return serializeContent(first) === serializeContent(second);
}
