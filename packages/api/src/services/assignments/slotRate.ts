import { sql } from 'kysely';

/**
 * The rate that accepting would fix now: the league template's rate for the role, or else the role's base rate.
 * For a query that includes `assignments` and `games`.
 */
export const slotRateCents = sql<number>`coalesce(
    (
        SELECT rate.rate_cents FROM league_templates AS template
        JOIN league_template_rates AS rate ON rate.template_id = template.id
        WHERE template.org_id = games.org_id AND lower(template.name) = lower(games.league_event)
            AND rate.officiating_role_id = assignments.officiating_role_id
    ),
    (SELECT role.base_rate_cents FROM officiating_roles AS role WHERE role.id = assignments.officiating_role_id)
)`;
