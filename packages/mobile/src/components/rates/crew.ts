import { formatCount } from '../../utils/text';

export const MAX_CREW_SIZE = 20;

export interface NamedRole {
    id: string;
    name: string;
}

// Role names are free text, so only these are known to have a plural.
const PLURALS_BY_NAME = new Map([
    ['referee', 'referees'],
    ['assistant referee', 'assistant referees'],
    ['umpire', 'umpires'],
    ['linesman', 'linesmen'],
    ['scorekeeper', 'scorekeepers'],
    ['timekeeper', 'timekeepers'],
]);

export function getRoleCount(roleIds: string[], roleId: string): number {
    return roleIds.filter((id) => id === roleId).length;
}

/** Returns the crew with `count` slots of `roleId`. Slots are grouped by role, in order of first appearance. */
export function setRoleCount(roleIds: string[], roleId: string, count: number): string[] {
    const distinctRoleIds = [...new Set([...roleIds, roleId])];
    return distinctRoleIds.flatMap((id) => Array<string>(id === roleId ? count : getRoleCount(roleIds, id)).fill(id));
}

function formatRoleCount(name: string, count: number): string {
    const singular = name.toLowerCase();
    const plural = PLURALS_BY_NAME.get(singular);
    return plural ? formatCount(count, singular, plural) : `${count} × ${name}`;
}

/** "1 referee, 2 linesmen", or "2 × AR" for a role name without a known plural. */
export function formatCrew(roleIds: string[], roles: NamedRole[]): string {
    const parts = [...new Set(roleIds)].flatMap((roleId) => {
        const role = roles.find(({ id }) => id === roleId);
        return role ? [formatRoleCount(role.name, getRoleCount(roleIds, roleId))] : [];
    });
    return parts.join(', ') || 'No crew';
}
