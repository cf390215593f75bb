import { sql } from 'kysely';
import type { OrganizationWrite } from '../write/organizationWrite.js';

export interface TemplateDefaults {
    name: string;
    duration_min: number;
    /** The officiating role of each slot. The caller has checked that they belong to the organization. */
    crew_role_ids: string[];
}

/**
 * Creates or updates one template per name, compared without case, in one query. An existing template keeps its name and
 * rates. Of several entries with the same name, the first is saved.
 */
export async function saveLeagueTemplates(write: OrganizationWrite, templates: TemplateDefaults[]): Promise<void> {
    if (templates.length === 0) return;
    const rows = JSON.stringify(templates.map((template, index) => ({ ...template, index })));
    await sql`
        INSERT INTO league_templates (org_id, name, duration_min, crew_role_ids)
        SELECT DISTINCT ON (lower(name)) ${write.organization.id}::uuid, name, duration_min, crew_role_ids
        FROM json_to_recordset(${rows}::json) AS template (name text, duration_min integer, crew_role_ids uuid[], index integer)
        ORDER BY lower(name), index
        ON CONFLICT (org_id, lower(name)) DO UPDATE SET duration_min = excluded.duration_min, crew_role_ids = excluded.crew_role_ids
    `.execute(write.db);
}
