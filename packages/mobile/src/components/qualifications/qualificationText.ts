import type { Membership } from '../../state/api/endpoints.generated';
import { formatCount, joinDetails } from '../../utils/text';
import type { NamedRole } from '../rates/crew';

const MAX_LISTED_NAME_COUNT = 4;

export function getRoleNames(roleIds: string[], roles: NamedRole[]): string[] {
    return roles.filter((role) => roleIds.includes(role.id)).map((role) => role.name);
}

/** "U10, U12", or "All leagues" for an empty list. */
export function formatNames(names: string[], pluralNoun: string): string {
    if (names.length === 0) return `All ${pluralNoun}`;
    const listedText = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
    const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
    return hiddenCount > 0 ? `${listedText} and ${hiddenCount} more` : listedText;
}

/** "Referee, Linesman · 2 leagues" */
export function summarizeQualifications(membership: Membership, roles: NamedRole[]): string {
    const { qualified_role_ids: roleIds, qualified_leagues: leagues, qualified_venues: venues } = membership;
    return joinDetails(
        formatNames(getRoleNames(roleIds, roles), 'roles'),
        leagues.length > 0 && formatCount(leagues.length, 'league'),
        venues.length > 0 && formatCount(venues.length, 'venue')
    );
}
