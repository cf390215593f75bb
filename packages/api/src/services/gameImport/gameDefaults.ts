import { createNotFoundError } from '../../errors.js';
import type { GameImportOptions } from '../../schemas/gameImport.schema.js';
import { indexBy } from '../../utils/collections.js';
import type { ScheduleScope } from '../games/scope.js';
import type { TemplateDefaults } from '../leagueTemplates/saveTemplates.js';
import { getTextKey } from './gameTexts.js';

const DEFAULT_DURATION_MIN = 90;

/** What the organization and the import's options supply for values that a file omits. Leagues are keyed by `getLeagueKey`. */
export interface GameDefaults {
    /** Applies to a row with no league, and to a league with no template. */
    fallback: TemplateDefaults;
    templateByLeague: Map<string, TemplateDefaults>;
    savedLeagueKeys: Set<string>;
    roleNameById: Map<string, string>;
    addressByVenue: Map<string, string>;
}

/** Templates are matched without case, as the rate lookup in SQL matches them. */
export function getLeagueKey(name: string): string {
    return name.toLowerCase();
}

async function loadLastAddresses({ db, organization }: ScheduleScope): Promise<Map<string, string>> {
    const venues = await db
        .selectFrom('games')
        .select(['venue_name', 'venue_address'])
        .where('org_id', '=', organization.id)
        .where('venue_name', '<>', '')
        .where('venue_address', '<>', '')
        .groupBy(['venue_name', 'venue_address'])
        .orderBy((eb) => eb.fn.max('updated_at'))
        .execute();
    return new Map(venues.map((venue) => [getTextKey('venue_name', venue.venue_name), venue.venue_address]));
}

export function getVenueAddress(defaults: GameDefaults, venueName: string): string {
    return defaults.addressByVenue.get(getTextKey('venue_name', venueName)) ?? '';
}

/** Throws `not_found` if `options` names a role that is retired or belongs to another organization. */
export async function loadGameDefaults(scope: ScheduleScope, options: GameImportOptions): Promise<GameDefaults> {
    const { db, organization } = scope;
    const roles = await db
        .selectFrom('officiating_roles')
        .selectAll()
        .where('org_id', '=', organization.id)
        .orderBy('sort_index')
        .execute();
    const activeRoleIds = roles.filter((role) => !role.retired_at).map((role) => role.id);
    const newTemplates = options.league_templates ?? [];
    const crewRoleIds = options.default_crew_role_ids ?? activeRoleIds.slice(0, 1);
    const requestedRoleIds = [...crewRoleIds, ...newTemplates.flatMap((template) => template.crew_role_ids)];
    if (requestedRoleIds.some((id) => !activeRoleIds.includes(id))) throw createNotFoundError();

    const savedTemplates = await db.selectFrom('league_templates').selectAll().where('org_id', '=', organization.id).execute();
    return {
        fallback: {
            name: options.default_league_event ?? organization.name,
            duration_min: options.default_duration_min ?? DEFAULT_DURATION_MIN,
            crew_role_ids: crewRoleIds,
        },
        // Reversed, because saveLeagueTemplates keeps the first of two templates with one name and indexBy the last.
        templateByLeague: indexBy([...savedTemplates, ...newTemplates.toReversed()], (template) => getLeagueKey(template.name)),
        savedLeagueKeys: new Set(savedTemplates.map((template) => getLeagueKey(template.name))),
        roleNameById: new Map(roles.map((role) => [role.id, role.name])),
        addressByVenue: await loadLastAddresses(scope),
    };
}
